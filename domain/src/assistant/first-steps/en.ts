import type { EmergencyKind } from '../emergency-kind';

export const FIRST_STEPS_EN: Record<EmergencyKind, string[]> = {
  selfHarm: [
    'You matter, and this is reason enough to call. If you have taken something or hurt yourself, say that first.',
    'Move away from anything you could hurt yourself with.',
    'Do not stay alone: ring someone you trust, or tell a person near you how you feel. If it is someone else, stay with them.',
  ],
  fire: [
    'Get out and stay out. Keep low under smoke and do not use the lift.',
    'If you smell gas or feel dizzy, touch no switches or flames. Call from fresh air.',
    'If fire blocks the way, shut the door, block the gaps and signal from a window.',
  ],
  drowning: [
    'In the water, float on your back, wave and shout. Do not swim against the current.',
    'For someone else, do not go in: throw something that floats and keep them in sight.',
    'If they are out and not breathing, start CPR and follow the operator.',
  ],
  disaster: [
    'In an earthquake, drop, cover your head and hold on. Go outside when the shaking stops.',
    'Move sideways out of the path of snow or rocks, and uphill from water. Never cross a flood.',
    'If you are buried, clear a space in front of your mouth and knock on something hard.',
  ],
  crash: [
    'Get away from traffic if you can move.',
    'Do not move anyone who is hurt, unless there is fire or other danger.',
    'Press hard on heavy bleeding with a cloth.',
  ],
  detained: [
    'If you are stopped, do not run or resist. Ask for your embassy and sign nothing you cannot read.',
    'Send your position to someone you trust while you have your phone.',
    'Near the occupation line, if nobody has stopped you, go back exactly the way you came. If you suspect mines, stand still.',
  ],
  unrest: [
    'Move to the edge of the crowd and leave by a side street, away from police lines.',
    'In a crush, stay on your feet with your arms in front of your chest.',
    'After gas or spray, get to fresh air and rinse your eyes with water. Do not rub them.',
  ],
  animal: [
    'Do not run. Back away slowly, with a bag between you and the animal.',
    'After a snake bite, keep still and take off rings. Do not cut, suck or tie the wound.',
    'Wash any other bite with soap for 15 minutes and see a doctor today about rabies.',
  ],
  drugged: [
    'Tell staff or a friend now, while you can. Drink nothing more that you were given.',
    'Do not leave alone or with someone you have just met. If you woke somewhere strange, get to other people.',
    'Lay anyone who is passing out on their side and watch their breathing.',
  ],
  driver: [
    'Send your position to someone you trust, with the number plate if you know it.',
    'Ask to stop where there are people. You can say you are about to be sick.',
    'Do not jump from a moving car. When it stops, get out, leave your bags and go to people.',
  ],
  trafficking: [
    'Call where you cannot be overheard, and keep this phone hidden and silent.',
    'Leave when it is safe, even without your passport. Your embassy can issue a travel document.',
    'Send your position to someone you trust. No debt gives anyone the right to hold you.',
  ],
  sexualAssault: [
    'This is not your fault. Get to other people or behind a locked door as soon as you can.',
    'Ask someone you trust to stay with you.',
    'After a rape, go to a hospital soon: HIV prevention must start within 72 hours. If you can, do not wash first, and keep your clothes.',
  ],
  breakIn: [
    'Do not open the door or confront anyone. Leave by another way if that is safe.',
    'Otherwise lock yourself in, block the door and silence your phone.',
    'Message reception, a neighbour or someone you trust with your address.',
  ],
  robbed: [
    'Let your things go. Do not fight or chase anyone.',
    'Go into a shop, hotel or other place with staff.',
    'Once you are safe, block your cards and ask the police for a written report.',
  ],
  threatened: [
    'Do not argue. If they want your things, hand them over.',
    'Get away to other people if you can. If not, hide behind something solid and silence your phone.',
  ],
  attacked: [
    'Get away to other people or behind a locked door. Shout, and leave your things.',
    'Press hard on any bleeding.',
    'After a blow to the head or pressure on the neck, see a doctor even if you feel well.',
  ],
  followed: [
    'Go into the nearest open shop, pharmacy or hotel and tell the staff. If you are safely hidden, stay there.',
    'Keep to lit, busy streets. Do not lead them to where you are staying.',
    'Send your position to someone you trust.',
  ],
  missingPerson: [
    'Do not wait to report it. Give their age, clothes, and where and when they were last seen.',
    'Tell staff and people nearby, and have a recent photo ready.',
    'Leave someone at that spot. For a child, check water and roads first.',
  ],
  injured: [
    'Press hard on any bleeding with a cloth and keep pressing. Cool a burn under running water for 20 minutes.',
    'Do not move if the head, neck or back is hurt or a bone may be broken, unless it is dangerous to stay.',
    'Keep warm and call out for help. If someone is unconscious and not breathing, start chest compressions.',
  ],
  illness: [
    'Get someone nearby to help. Use a prescribed adrenaline pen for a severe allergy, or an inhaler for asthma. For choking, give five firm blows on the back.',
    'If someone is unconscious but breathing, lay them on their side. Put nothing in their mouth.',
    'If they are unconscious and not breathing normally, push hard and fast on the centre of the chest.',
  ],
  cold: [
    'Get out of the wind and off the ground: sit on your bag.',
    'Change out of wet clothes if you have dry ones, and cover your head. Stay awake.',
    'Do not drink alcohol or rub frozen skin. Keep your phone warm against your body.',
  ],
  lost: [
    'In the wild, stop and stay where you are. Do not climb down in fog or darkness. In town, go into a lit place with staff.',
    'Send your position to someone you trust, then save your battery.',
    'Keep warm, and signal with a light or by shouting.',
  ],
  trapped: [
    'Send your position to someone you trust, and save your battery.',
    'If someone is holding you, keep your phone hidden and silent, and leave at the first safe chance.',
    'If you are stuck, knock and shout. Do not climb out of a lift or from a height.',
  ],
  general: [
    'If someone is ill or hurt, stay with them and follow the operator. If you are in danger and can move safely, go to a lit place with other people.',
    'If you cannot call, ask anyone nearby to call for you. If you might harm yourself, do not stay alone.',
    'Send your position to someone you trust.',
  ],
};
