import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bed from 'lucide-react-native/icons/bed';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Nfc from 'lucide-react-native/icons/nfc';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Smile from 'lucide-react-native/icons/smile';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vibrate from 'lucide-react-native/icons/vibrate';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { PaletteColor } from '../theme';

const ICONS = {
    add: Plus,
    adjust: CalendarClock,
    alarm: AlarmClock,
    apps: LayoutGrid,
    away: Plane,
    back: ChevronLeft,
    backup: Archive,
    bell: Bell,
    calendar: CalendarDays,
    check: Check,
    clock: Clock,
    close: X,
    collapse: ChevronUp,
    delete: Trash2,
    edit: Pencil,
    expand: ChevronDown,
    export: Share,
    flexible: Bed,
    focus: Target,
    forward: ChevronRight,
    health: HeartPulse,
    history: History,
    home: House,
    import: Download,
    info: Info,
    insights: ChartColumn,
    lockScreen: Smartphone,
    minus: Minus,
    mood: Smile,
    motion: Vibrate,
    nap: CloudMoon,
    night: Moon,
    pause: Pause,
    play: Play,
    privacy: EyeOff,
    restore: ArchiveRestore,
    score: Gauge,
    search: Search,
    settings: Settings,
    shield: Shield,
    shieldOff: ShieldOff,
    shieldOn: ShieldCheck,
    skip: SkipForward,
    sound: AudioLines,
    stop: Square,
    sun: Sun,
    tag: Nfc,
    timer: Timer,
    unlock: LockOpen,
    warning: TriangleAlert,
    website: Globe,
    windDown: Sunset,
};

export type LineIconName = keyof typeof ICONS;

interface LineIconProps {
    name: LineIconName;
    color?: PaletteColor;
    size?: number;
}

/** Decorative: the text beside it, or the control around it, carries the meaning. */
const LineIcon: React.FC<LineIconProps> = ({ name, color = 'text', size = 22 }) => {
    const Drawing = ICONS[name];
    return (
        <View aria-hidden>
            <Drawing color={usePalette().colors[color]} size={size} />
        </View>
    );
};

export default React.memo(LineIcon);
