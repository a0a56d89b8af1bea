import AccountBalanceIcon from '@mui/icons-material/AccountBalanceOutlined'
import AddBusinessIcon from '@mui/icons-material/AddBusinessOutlined'
import AddIcon from '@mui/icons-material/Add'
import BadgeIcon from '@mui/icons-material/BadgeOutlined'
import BarChartIcon from '@mui/icons-material/BarChartOutlined'
import CallIcon from '@mui/icons-material/CallOutlined'
import CheckIcon from '@mui/icons-material/Check'
import CloseIcon from '@mui/icons-material/Close'
import ConfirmationNumberIcon from '@mui/icons-material/ConfirmationNumberOutlined'
import ContentCopyIcon from '@mui/icons-material/ContentCopyOutlined'
import CreditCardIcon from '@mui/icons-material/CreditCardOutlined'
import DateRangeIcon from '@mui/icons-material/DateRangeOutlined'
import DeleteIcon from '@mui/icons-material/DeleteOutlined'
import EditIcon from '@mui/icons-material/EditOutlined'
import EmailIcon from '@mui/icons-material/EmailOutlined'
import EventBusyIcon from '@mui/icons-material/EventBusyOutlined'
import EventNoteIcon from '@mui/icons-material/EventNoteOutlined'
import FactCheckIcon from '@mui/icons-material/FactCheckOutlined'
import FileDownloadIcon from '@mui/icons-material/FileDownloadOutlined'
import FileUploadIcon from '@mui/icons-material/FileUploadOutlined'
import HistoryIcon from '@mui/icons-material/History'
import HomeIcon from '@mui/icons-material/HomeOutlined'
import ImageIcon from '@mui/icons-material/ImageOutlined'
import Inventory2Icon from '@mui/icons-material/Inventory2Outlined'
import KeyIcon from '@mui/icons-material/KeyOutlined'
import LockOutlined from '@mui/icons-material/LockOutlined'
import LogoutIcon from '@mui/icons-material/Logout'
import NorthEastIcon from '@mui/icons-material/NorthEast'
import NotificationsIcon from '@mui/icons-material/NotificationsOutlined'
import PaymentsIcon from '@mui/icons-material/PaymentsOutlined'
import PeopleAltIcon from '@mui/icons-material/PeopleAltOutlined'
import PercentIcon from '@mui/icons-material/Percent'
import PersonAddAltIcon from '@mui/icons-material/PersonAddAltOutlined'
import PhotoCameraIcon from '@mui/icons-material/PhotoCameraOutlined'
import PrintIcon from '@mui/icons-material/PrintOutlined'
import ReceiptLongIcon from '@mui/icons-material/ReceiptLongOutlined'
import RefreshIcon from '@mui/icons-material/Refresh'
import ReportProblemIcon from '@mui/icons-material/ReportProblemOutlined'
import RoomServiceIcon from '@mui/icons-material/RoomServiceOutlined'
import ScheduleIcon from '@mui/icons-material/ScheduleOutlined'
import SearchIcon from '@mui/icons-material/Search'
import SendIcon from '@mui/icons-material/SendOutlined'
import SettingsIcon from '@mui/icons-material/SettingsOutlined'
import ShareIcon from '@mui/icons-material/ShareOutlined'
import SouthWestIcon from '@mui/icons-material/SouthWest'
import SpaceDashboardIcon from '@mui/icons-material/SpaceDashboardOutlined'
import StorefrontIcon from '@mui/icons-material/StorefrontOutlined'
import SunIcon from '@mui/icons-material/WbSunnyOutlined'
import SwapHorizIcon from '@mui/icons-material/SwapHorizOutlined'
import UndoOutlined from '@mui/icons-material/UndoOutlined'
import VerifiedUserIcon from '@mui/icons-material/VerifiedUserOutlined'
import type { SvgIcon } from '@mui/material'
import type { IconName } from '@rentlark/app-core'

export const ICONS: Record<IconName, typeof SvgIcon> = {
  add: AddIcon,
  apiKey: KeyIcon,
  approve: CheckIcon,
  auditLog: HistoryIcon,
  availability: DateRangeIcon,
  block: EventBusyIcon,
  bookings: EventNoteIcon,
  browse: SearchIcon,
  business: StorefrontIcon,
  businessSettings: StorefrontIcon,
  call: CallIcon,
  camera: PhotoCameraIcon,
  cancel: CloseIcon,
  card: CreditCardIcon,
  clients: PeopleAltIcon,
  compliance: VerifiedUserIcon,
  copy: ContentCopyIcon,
  createBusiness: AddBusinessIcon,
  dashboard: SpaceDashboardIcon,
  delete: DeleteIcon,
  deposit: LockOutlined,
  documents: BadgeIcon,
  download: FileDownloadIcon,
  edit: EditIcon,
  email: EmailIcon,
  enterInvite: ConfirmationNumberIcon,
  gallery: ImageIcon,
  home: HomeIcon,
  incidents: ReportProblemIcon,
  inspections: FactCheckIcon,
  invite: PersonAddAltIcon,
  invoices: ReceiptLongIcon,
  items: Inventory2Icon,
  notifications: NotificationsIcon,
  payments: PaymentsIcon,
  pickup: NorthEastIcon,
  print: PrintIcon,
  refund: UndoOutlined,
  reports: BarChartIcon,
  retry: RefreshIcon,
  return: SouthWestIcon,
  seasons: SunIcon,
  search: SearchIcon,
  send: SendIcon,
  services: RoomServiceIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  signOut: LogoutIcon,
  swap: SwapHorizIcon,
  tax: PercentIcon,
  time: ScheduleIcon,
  transfer: AccountBalanceIcon,
  upload: FileUploadIcon,
}
