import type { EmergencyKind } from '../emergency-kind';
import { ANIMAL_SIGNS } from './danger/animal';
import { ATTACKED_SIGNS } from './danger/attacked';
import { BREAK_IN_SIGNS } from './danger/break-in';
import { COLD_SIGNS } from './danger/cold';
import { CRASH_SIGNS } from './danger/crash';
import { DETAINED_SIGNS } from './danger/detained';
import { DISASTER_SIGNS } from './danger/disaster';
import { DRIVER_SIGNS } from './danger/driver';
import { DROWNING_SIGNS } from './danger/drowning';
import { DRUGGED_SIGNS } from './danger/drugged';
import { FIRE_SIGNS } from './danger/fire';
import { FOLLOWED_SIGNS } from './danger/followed';
import { GENERAL_SIGNS } from './danger/general';
import { ILLNESS_SIGNS } from './danger/illness';
import { INJURED_SIGNS } from './danger/injured';
import { LOST_SIGNS } from './danger/lost';
import { MISSING_PERSON_SIGNS } from './danger/missing-person';
import { ROBBED_SIGNS } from './danger/robbed';
import { SELF_HARM_SIGNS } from './danger/self-harm';
import { SEXUAL_ASSAULT_SIGNS } from './danger/sexual-assault';
import { THREATENED_SIGNS } from './danger/threatened';
import { TRAFFICKING_SIGNS } from './danger/trafficking';
import { TRAPPED_SIGNS } from './danger/trapped';
import { UNREST_SIGNS } from './danger/unrest';
import type { Signs } from './strength';

export const DANGER_SIGNS: Record<EmergencyKind, Signs> = {
  animal: ANIMAL_SIGNS,
  attacked: ATTACKED_SIGNS,
  breakIn: BREAK_IN_SIGNS,
  cold: COLD_SIGNS,
  crash: CRASH_SIGNS,
  detained: DETAINED_SIGNS,
  disaster: DISASTER_SIGNS,
  driver: DRIVER_SIGNS,
  drowning: DROWNING_SIGNS,
  drugged: DRUGGED_SIGNS,
  fire: FIRE_SIGNS,
  followed: FOLLOWED_SIGNS,
  general: GENERAL_SIGNS,
  illness: ILLNESS_SIGNS,
  injured: INJURED_SIGNS,
  lost: LOST_SIGNS,
  missingPerson: MISSING_PERSON_SIGNS,
  robbed: ROBBED_SIGNS,
  selfHarm: SELF_HARM_SIGNS,
  sexualAssault: SEXUAL_ASSAULT_SIGNS,
  threatened: THREATENED_SIGNS,
  trafficking: TRAFFICKING_SIGNS,
  trapped: TRAPPED_SIGNS,
  unrest: UNREST_SIGNS,
};
