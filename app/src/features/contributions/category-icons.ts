import type { UserPlaceCategory } from '@travel-safety/domain/contributions/contribution';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toilet from 'lucide-react-native/icons/toilet';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS: Record<UserPlaceCategory, LucideIcon> = {
  stay: BedDouble,
  food: Utensils,
  landmark: Landmark,
  pharmacy: Pill,
  atm: Banknote,
  toilet: Toilet,
  hospital: Hospital,
  clinic24: Stethoscope,
  police: Shield,
  other: MapPin,
};
