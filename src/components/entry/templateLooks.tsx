import Feather from '@expo/vector-icons/Feather';
import AppWindow from 'lucide-react-native/icons/app-window';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import BookUser from 'lucide-react-native/icons/book-user';
import Car from 'lucide-react-native/icons/car';
import CardSim from 'lucide-react-native/icons/card-sim';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileDigit from 'lucide-react-native/icons/file-digit';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Hue } from '../../constants/colors';
import { cardColorOf } from '../../vault/model/cardColors';
import type { Entry } from '../../vault/model/entry';
import { templateOf, type TemplateName } from '../../vault/model/templates';
import type { IconComponent } from '../ui/text/Icon';

function feather(name: keyof typeof Feather.glyphMap): IconComponent {
  return function CategoryIcon({ size, color }) {
    return <Feather name={name} size={size} color={color} />;
  };
}

interface Looks {
  icon: IconComponent;
  hue: Hue;
}

export const TEMPLATE_LOOKS: Record<TemplateName, Looks> = {
  card: { icon: feather('credit-card'), hue: 'blue' },
  pin: { icon: feather('hash'), hue: 'violet' },
  wifi: { icon: feather('wifi'), hue: 'teal' },
  idDocument: { icon: feather('user'), hue: 'green' },
  recoveryCodes: { icon: feather('life-buoy'), hue: 'red' },
  note: { icon: feather('file-text'), hue: 'amber' },
  password: { icon: feather('key'), hue: 'pink' },
  other: { icon: feather('box'), hue: 'slate' },

  passport: { icon: BookUser, hue: 'green' },
  idCard: { icon: IdCard, hue: 'green' },
  drivingLicence: { icon: Car, hue: 'green' },
  insurance: { icon: HeartPulse, hue: 'green' },
  taxNumber: { icon: FileDigit, hue: 'green' },
  bankAccount: { icon: Landmark, hue: 'slate' },
  doorCode: { icon: DoorClosed, hue: 'violet' },
  simCard: { icon: CardSim, hue: 'violet' },
  cryptoWallet: { icon: Bitcoin, hue: 'red' },
  securityQuestions: { icon: MessageCircleQuestionMark, hue: 'red' },
  membership: { icon: Ticket, hue: 'slate' },
  softwareLicence: { icon: AppWindow, hue: 'slate' },
};

/** The template's icon and hue. A card has the colour that the user picked, if this release knows it. */
export function looksOf(entry: Pick<Entry, 'category' | 'template' | 'color'>): Looks {
  const { icon, hue } = TEMPLATE_LOOKS[templateOf(entry)];
  return { icon, hue: entry.category === 'card' ? cardColorOf(entry) : hue };
}
