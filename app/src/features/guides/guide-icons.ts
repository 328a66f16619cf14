import type { AdviceArticle } from '@travel-safety/domain/content/article';
import type { ScamCategory } from '@travel-safety/domain/content/guide-category';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Dog from 'lucide-react-native/icons/dog';
import Footprints from 'lucide-react-native/icons/footprints';
import Martini from 'lucide-react-native/icons/martini';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pill from 'lucide-react-native/icons/pill';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserRound from 'lucide-react-native/icons/user-round';

export const SCAM_ICONS: Record<ScamCategory, LucideIcon> = {
  taxi: CarTaxiFront,
  exchange: Banknote,
  bar: Martini,
  street: Footprints,
};

export const ADVICE_ICONS: Record<AdviceArticle['icon'], LucideIcon> = {
  night: PlaneLanding,
  person: UserRound,
  protest: Megaphone,
  restricted: Ban,
  medicine: Pill,
  insurance: ShieldPlus,
  dog: Dog,
  mountain: MountainSnow,
  road: Bus,
};
