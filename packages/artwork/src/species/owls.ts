export const OWLS = {
  'caprimulgus-europaeus':
    'nightjar body:earth bars:sepia crown:taupe moustache:white backstreaks:black wing:taupe scales:sepia upperbar:buff ladder:tan tailbars:sepia',
  'tyto-alba':
    'slimowl body:ivory head:ochre upper:ochre speckles:tan scapulars:ash dots:white disc:white discrim:tan bill:pink eye=0.85 legs:ivory',
  'aegolius-funereus':
    'owl body:ivory spots:brown head:umber upper:umber dots:white disc:ivory discrim:sepia eyebrows:white bill:sand eye:yellow legs:ivory',
  'athene-noctua':
    'owl body:cream streaks:brown head:earth upper:earth dots:ivory disc:taupe discrim:stone eyebrows:white bill:mustard eye:yellow eye=1.15 legs:cream',
  'surnia-ulula':
    'slimowl bars:umber head:soot upper:soot dots:white disc:silver discrim:black tail=2.6 tailbars:ash bill:yellow eye:yellow legs:ivory',
  'glaucidium-passerinum':
    'owl flankstreaks:umber breast:earth head:umber upper:umber dots:buff disc:earth discrim:taupe eyebrows:white tail=1.5 bill:mustard eye:yellow eye=0.85 legs:ivory',
  'otus-scops':
    'slimowl body:taupe streaks:sepia wing:earth dashes:ivory disc:stone ears:taupe eye:yellow legs:taupe legs=0.8',
  'asio-flammeus':
    'slimowl body:cream head:tan upper:tan necklace:umber streaks:umber scales:sepia disc:cream eyebrows:white eye:yellow eyering:black legs:cream',
  'asio-otus':
    'slimowl body:buff head:brown upper:brown streaks:sepia dashes:sepia dots:cream disc:apricot eyebrows:white ears:umber eye:orange legs:buff',
  'bubo-scandiacus': 'owl ripples:slate flankbars:ash discrim:silver bill:black eye:yellow legs:white',
  'bubo-bubo':
    'owl body:ochre head:brown upper:brown streaks:sepia scales:sepia disc:fawn eyebrows:cream ears:sepia eye:orange eye=1.1 legs:buff',
  'strix-aluco':
    'owl body:sand head:brown upper:brown streaks:chestnut wing:rufous dashes:ivory ladder:umber disc:fawn eyebrows:ivory bill:lemon legs:cream',
};
