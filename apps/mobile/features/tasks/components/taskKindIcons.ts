import CircleDot from 'lucide-react-native/icons/circle-dot';
import Phone from 'lucide-react-native/icons/phone';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';

export const TASK_KIND_ICONS = { followUp: Reply, call: Phone, send: Send, other: CircleDot };
