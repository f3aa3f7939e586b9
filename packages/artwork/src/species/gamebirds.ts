export const GAMEBIRDS = {
  'numida-meleagris':
    'partridge body:charcoal speckles:white dots:white head:sky cheek:white casque:tan wattle:red bill:ochre legs=1.3',
  'lyrurus-tetrix':
    'partridge body:black bust:navy vent:white brow:red bar:white tail=sickles tail=1.6 cock=55',
  'perdix-perdix':
    'partridge body:ash visage:apricot throat:apricot crown:brown belly:maroon flankbars:rufous mantle:brown dashes:cream ripples:umber tail:rufous bill:stone legs:taupe thighs:ivory',
  'chrysolophus-pictus':
    'pheasant body:red hood:gold nape:orange collar:black mantle:green rump:yellow wing:cobalt scapulars:crimson sweep:yellow tail:tan tailbars:umber bill:yellow legs:ochre',
  'phasianus-colchicus':
    'pheasant body:rufous spots:sepia hood:pine collar:white goggle:red wing:tan scapulars:chestnut dashes:cream tail:ochre tailbars:umber bill:cream eye:gold legs:taupe',
  'pavo-cristatus':
    'peacock body:cobalt mantle:moss belly:navy stern:pine brow:white wing:buff ripples:sepia tips:rufous tail:green eyespots:gold coronet:teal bill:stone legs:taupe',
  'gallus-gallus-f-domesticus':
    'pheasant body:black neck:orange neckstreaks:gold face:red mantle:orange wing:chestnut coverts:pine tail:pine tail=sickles tail=0.5 cock=32 comb:red wattle:red bill:gold legs:gold',
  'coturnix-coturnix':
    'partridge body:buff upper:brown brow:cream malar:sepia flankstreaks:chestnut ripples:sepia braces:cream tail=0.5 legs:flesh legs=0.7',
  'alectoris-rufa':
    'partridge body:apricot bust:ash flank:ash upper:earth bib:black throat:white brow:white stripe:black necklace:black flankbars:chestnut bill:red legs:red eyering:red',
  'otis-tarda':
    'bustard hood:ash band:rufous mantle:ochre ripples:sepia hem:white tail:cinnamon tailtip:white bill:stone legs:taupe',
  'chlamydotis-macqueenii':
    'bustard neck:stone upper:sand hindneck:black ripples:brown tailbars:umber quiff:white legs:sand eye:yellow',
  'tetrax-tetrax':
    'bustard neck:black head:steel collar:white crown:tan mantle:tan ripples:umber hem:white legs:sand legs=0.75 bill=0.8',
  'antigone-canadensis': 'crane body:grey cheek:white forehead:red beret:red dashes:tan bustle:grey',
  'grus-virgo':
    'crane body:ash neck:black crown:ash breast:black plume:white tips:black bill:mustard bill=0.75 eye:red',
  'grus-grus':
    'crane body:ash hood:black hindneck:white ridge:red wing:grey bustle:slate bill:sand eye:red legs:charcoal',
  'rallus-aquaticus':
    'rail body:steel side:black flankbars:white vent:ivory mantle:brown hindneck:brown crown:brown scales:sepia bill:red bill=probe bill=2.2 depth=0.8 curve=0.1 eye:red legs:flesh',
  'crex-crex':
    'rail body:buff foreneck:ash upper:tan brow:ash flank:cinnamon flankbars:ivory coverts:rufous dashes:sepia bill:flesh bill=0.8 legs:flesh',
  'porzana-porzana':
    'rail body:earth face:slate brow:steel mantle:brown speckles:white flankbars:ivory vent:buff scales:sepia dots:white bill:yellow cere:red bill=0.85 legs:moss',
  'gallinula-chloropus':
    'rail body:charcoal hood:black vent:white wing:umber hem:white tail:black bill:red billtip:yellow shield:red eye:crimson legs:lime',
  'fulica-atra': 'coot body:charcoal hood:black bill:ivory shield:white eye:red',
  'porphyrio-alleni': 'rail body:cobalt head:navy vent:white wing:pine bill:red shield:sky legs:red',
  'porphyrio-porphyrio':
    'rail body:violet breast:blue vent:white wing:cobalt bill:red depth=1.5 shield:red legs:coral legs=1.35 eye:red',
  'zapornia-parva':
    'rail body:steel mantle:brown crown:brown hindneck:brown dashes:sepia bill:lime cere:red bill=0.85 legs:moss eye:red',
  'zapornia-pusilla': '@zapornia-parva mantle:rufous flankbars:white dots:white cere:none legs:flesh',
};
