import { useNavigation } from '@rentlark/app-core'
import type { DashboardSummary, SetupChecklistModel } from '@rentlark/app-core/dashboard'
import type { Route } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { Caption, Icon, Section, StatusChip } from '..'
import { createStylesHook, GUTTER, usePalette } from '../../config/theme'

interface LinkRowProps {
  icon: ReactNode
  label: string
  hint?: string
  route: Route
  children?: ReactNode
}

const LinkRow = ({ icon, label, hint, route, children }: LinkRowProps): ReactNode => {
  const { navigate } = useNavigation()
  const styles = useStyles()
  return (
    <TouchableRipple role="link" onPress={() => navigate(route)}>
      <View style={styles.row}>
        {icon}
        <View style={styles.texts}>
          <Text variant="bodyLarge">{label}</Text>
          <Caption>{hint}</Caption>
        </View>
        <View>{children}</View>
        <Icon name="chevron-right" />
      </View>
    </TouchableRipple>
  )
}

/** Hidden while there is nothing to review. */
export const ReviewSection = ({ review: { title, counts } }: Pick<DashboardSummary, 'review'>): ReactNode =>
  counts.length > 0 && (
    <Section title={title} isFlush>
      {counts.map(({ label, value, icon, tone, route }) => (
        <LinkRow key={label} icon={<Icon name={icon} />} label={label} route={route}>
          <StatusChip badge={{ label: value, tone }} />
        </LinkRow>
      ))}
    </Section>
  )

export const SetupChecklist = ({
  checklist: { title, description, actions, steps },
}: {
  checklist: SetupChecklistModel
}): ReactNode => {
  const { accent } = usePalette()
  return (
    <Section title={title} description={description} actions={actions} isFlush>
      {steps.map(({ isDone, ...step }) => (
        <LinkRow
          key={step.label}
          icon={isDone ? <Icon name="check-circle" color={accent} /> : <Icon name="circle-outline" />}
          {...step}
        />
      ))}
    </Section>
  )
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  texts: { flex: 1 },
}))
