import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-help';
import Clock from 'lucide-react-native/icons/clock';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ribbon from 'lucide-react-native/icons/ribbon';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, useTextScale, type ColorName } from '../lib/theme';

// Each icon is imported by its own path: Metro would bundle the whole set from the package root.
const ICONS = {
  'arrow-up': ArrowUp,
  baby: Baby,
  bed: Bed,
  bell: Bell,
  'bell-off': BellOff,
  'bell-plus': BellPlus,
  bookmark: Bookmark,
  calendar: Calendar,
  car: Car,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  circle: Circle,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-help': CircleHelp,
  clock: Clock,
  'columns-2': Columns2,
  database: Database,
  'external-link': ExternalLink,
  'eye-off': EyeOff,
  'file-text': FileText,
  'hand-heart': HandHeart,
  'heart-pulse': HeartPulse,
  info: Info,
  languages: Languages,
  'list-checks': ListChecks,
  lock: Lock,
  'phone-off': PhoneOff,
  plus: Plus,
  'receipt-text': ReceiptText,
  ribbon: Ribbon,
  'rotate-ccw': RotateCcw,
  search: Search,
  'search-x': SearchX,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  'sliders-horizontal': SlidersHorizontal,
  smile: Smile,
  sparkles: Sparkles,
  square: Square,
  'square-check': SquareCheck,
  'trash-2': Trash2,
  user: User,
  users: Users,
  'wifi-off': WifiOff,
  x: X,
};

export type IconName = keyof typeof ICONS;

const FULL_SIZE = 24;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'ink', filled }: IconProps): ReactElement {
  const Glyph = ICONS[name];
  const paint = useColors()[color];
  // A small icon sits in a line of text, so it grows with the text, up to a full-size one.
  const drawn = Math.max(size, Math.min(size * useTextScale(), FULL_SIZE));
  return (
    <View aria-hidden>
      <Glyph size={drawn} color={paint} fill={filled ? paint : 'none'} strokeWidth={1.9} />
    </View>
  );
}
