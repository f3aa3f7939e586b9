export const PIGEONS = {
  'clamator-glandarius':
    'cuckoo throat:buff upper:soot crown:ash quiff:ash dots:white tailedge:white tail=1.2 eyering:red',
  'coccyzus-americanus': 'cuckoo upper:earth tips:rufous tailedge:white jaw:yellow bill=1.25 eyering:yellow',
  'cuculus-canorus':
    'cuckoo bars:charcoal neck:steel mantle:steel wing:slate tail:charcoal tailbars:slate cere:gold eye:gold legs:gold',
  'syrrhaptes-paradoxus':
    'dove body:sand bust:stone visage:apricot belly:black ripples:sepia tail=pinned tail=0.5 legs:sand legs=0.55 bill=0.6',
  'zenaida-macroura':
    'dove body:fawn mantle:taupe spot:sepia ladder:sepia tail=pointed tail=1.2 eyering:sky legs:rose',
  'streptopelia-orientalis': '@streptopelia-turtur pigeon body:mauve bust:fawn wing:rufous panel:slate',
  'streptopelia-turtur':
    'dove body:ivory bust:mauve crown:ash mantle:brown patch:white necklet:black wing:apricot scales:sepia hem:steel tips:soot tail:soot tailtip:white eye:orange legs:rose',
  'streptopelia-decaocto':
    'dove body:stone mantle:fawn necklet:black hem:ash tips:soot tail:taupe tailedge:ivory eye:maroon legs:rose tail=0.9',
  'columba-palumbus':
    'pigeon body:ash bust:mauve hood:steel mantle:steel gloss:teal patch:white hem:white tips:charcoal tailtip:black bill:gold cere:rose eye:lemon legs:rose',
  'columba-livia':
    'pigeon body:steel neck:slate band:violet gloss:green rump:white wing:ash bar:black ladder:black tips:slate tailtip:black cere:white eye:orange legs:coral',
  'columba-oenas':
    'pigeon body:steel breast:mauve gloss:green pocket:black tips:charcoal tailtip:black bill:cream cere:rose legs:coral tail=0.85',
  'nymphicus-hollandicus':
    'parakeet body:grey head:lemon spot:orange hem:white peak:lemon bill:grey bill=0.7 depth=0.75 tail=0.85',
  'myiopsitta-monachus':
    'parakeet body:lime upper:grass breast:silver apron:silver forehead:silver tips:cobalt bill:apricot tail=0.8',
  'psittacula-eupatria': '@psittacula-krameri body:grass nape:ash oval:crimson bill=1.3 depth=1.2 tail=1.15',
  'psittacula-krameri':
    'parakeet body:lime mantle:grass necklet:rose malar:black chin:black tail:teal bill:red eye:lemon legs:grey',
  'melopsittacus-undulatus':
    'parakeet body:lime hood:yellow spot:cobalt wing:lemon ripples:black tips:pine tail:cobalt bill:ochre cere:blue bill=0.55 depth=0.7 tail=0.8 legs:flesh',
};
