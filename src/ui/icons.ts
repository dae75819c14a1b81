// One import per icon: the package index would put every Lucide icon in the bundle.
import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileText from 'lucide-react-native/icons/file-text';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Flower from 'lucide-react-native/icons/flower';
import Gavel from 'lucide-react-native/icons/gavel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import School from 'lucide-react-native/icons/school';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smile from 'lucide-react-native/icons/smile';
import Split from 'lucide-react-native/icons/split';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Vote from 'lucide-react-native/icons/vote';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const icons = {
  accessibility: Accessibility,
  armchair: Armchair,
  'arrow-up-right': ArrowUpRight,
  award: Award,
  baby: Baby,
  bell: Bell,
  'bell-off': BellOff,
  'book-a': BookA,
  'book-open': BookOpen,
  bookmark: Bookmark,
  'bookmark-check': BookmarkCheck,
  briefcase: Briefcase,
  calendar: Calendar,
  'calendar-check': CalendarCheck,
  'calendar-days': CalendarDays,
  'calendar-plus': CalendarPlus,
  'calendar-search': CalendarSearch,
  car: Car,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  circle: Circle,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-stop': CircleStop,
  'clipboard-list': ClipboardList,
  clock: Clock,
  compass: Compass,
  copy: Copy,
  download: Download,
  'file-badge': FileBadge,
  'file-text': FileText,
  'fingerprint-pattern': FingerprintPattern,
  flower: Flower,
  gavel: Gavel,
  'graduation-cap': GraduationCap,
  hand: Hand,
  'hand-coins': HandCoins,
  'heart-handshake': HeartHandshake,
  'heart-pulse': HeartPulse,
  hourglass: Hourglass,
  house: House,
  'id-card': IdCard,
  info: Info,
  'key-round': KeyRound,
  landmark: Landmark,
  languages: Languages,
  'list-checks': ListChecks,
  lock: Lock,
  mail: Mail,
  pencil: Pencil,
  phone: Phone,
  'piggy-bank': PiggyBank,
  pill: Pill,
  plane: Plane,
  'plane-landing': PlaneLanding,
  plus: Plus,
  receipt: Receipt,
  'rotate-ccw': RotateCcw,
  scale: Scale,
  'scan-text': ScanText,
  school: School,
  search: Search,
  settings: Settings,
  share: Share,
  'shield-alert': ShieldAlert,
  'shield-check': ShieldCheck,
  smile: Smile,
  split: Split,
  stethoscope: Stethoscope,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  truck: Truck,
  upload: Upload,
  users: Users,
  'volume-2': Volume2,
  vote: Vote,
  wallet: Wallet,
  'wifi-off': WifiOff,
  x: X,
};

export type IconName = keyof typeof icons;
