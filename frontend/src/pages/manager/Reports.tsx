import { Box } from '@mui/material'
import { useBusinessReport } from '@rentlark/app-core/reports'
import { Fragment, type ReactNode } from 'react'
import { NoticeView, Page, QueryView, RecordList, Section } from '@/components'
import { SelectInput } from '@/components/form/SelectInput'
import { DateFilter } from '@/components/list/DateFilter'
import { HeadlineTiles } from '@/components/reports/HeadlineTiles'
import { ReportPanel } from '@/components/reports/ReportPanel'

const Reports = (): ReactNode => {
  const { title, periodInput, dateInputs, errorMessage, query } = useBusinessReport()
  return (
    <Page title={title}>
      <Box
        sx={{
          display: 'grid',
          columnGap: { xs: 1, md: 2 },
          rowGap: 2,
          gridTemplateColumns: { xs: 'repeat(2, minmax(0, 1fr))', sm: 'repeat(3, minmax(0, 200px))' },
        }}
      >
        <Box sx={{ gridColumn: { xs: 'span 2', sm: 'auto' } }}>
          <SelectInput {...periodInput} />
        </Box>
        {dateInputs.map((input) => (
          <DateFilter key={input.label} {...input} />
        ))}
      </Box>
      {errorMessage ? (
        <NoticeView notice={{ tone: 'warning', title: errorMessage }} />
      ) : (
        <QueryView query={query}>
          {({ headlines, panels, idleItems: { records, ...idleSection } }) => (
            <>
              <HeadlineTiles figures={headlines} />
              {panels.map((panel) => (
                <Fragment key={panel.name}>
                  <ReportPanel panel={panel} />
                  {panel.name === 'utilization' && records.length > 0 && (
                    <Section {...idleSection} isFlush>
                      <RecordList records={records} />
                    </Section>
                  )}
                </Fragment>
              ))}
            </>
          )}
        </QueryView>
      )}
    </Page>
  )
}

export default Reports
