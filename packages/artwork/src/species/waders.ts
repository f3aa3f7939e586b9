export const WADERS = {
  'burhinus-oedicnemus':
    'lapwing body:ivory bust:sand upper:sand brow:white moustache:white neckstreaks:umber dashes:umber bar:white tips:sepia bill:yellow billtip:black bill=1.3 depth=1.4 eye:yellow eye=1.6 legs:yellow legs=1.25',
  'recurvirostra-avosetta':
    'godwit cap:black hindneck:black braces:black broadbar:black tips:black bill:black curve=-0.3 depth=0.75 bill=0.92 legs:steel',
  'himantopus-himantopus':
    'godwit beret:charcoal wing:black tail:silver bill:black bill=0.72 depth=0.7 legs:coral legs=1.5',
  'haematopus-ostralegus':
    'oystercatcher bust:black mantle:black hem:white bill:orange eye:red eyering:red legs:rose',
  'pluvialis-squatarola':
    'plover front:black apron:black beret:ash mantle:silver scales:black tips:black bill:black bill=1.15 depth=1.2 legs:black',
  'pluvialis-apricaria':
    'plover tie:black belly:black face:black bib:black crown:ochre hindneck:ochre mantle:ochre scales:sepia dots:yellow breast:black',
  'pluvialis-dominica': '@pluvialis-apricaria front:black vent:black crown:sepia mantle:umber legs=1.1',
  'pluvialis-fulva': '@pluvialis-apricaria flankbars:black mantle:gold dots:white bill=1.2 legs=1.25',
  'eudromias-morinellus':
    'plover body:taupe side:rufous belly:black stern:white throat:white cheek:white crown:sepia brow:white gorget:white wing:earth edges:buff legs:ochre',
  'charadrius-vociferus':
    'plover upper:earth collar:black sash:black forehead:white frontlet:black brow:white tail:cinnamon tail=2.4 eyering:red legs:flesh',
  'charadrius-hiaticula':
    'plover upper:taupe band:black collar:white mask:black forehead:white frontlet:black tips:sepia bill:orange billtip:black bill=0.75 depth=1.15 legs:orange legs=0.8 brow:white',
  'thinornis-dubius':
    '@charadrius-hiaticula upper:fawn bill:black bill=0.85 depth=0.9 eyering:yellow legs:flesh legs=0.9',
  'vanellus-vanellus':
    'lapwing nape:stone mantle:pine chest:black bib:black blaze:black crown:black moustache:black vent:orange wing:green coverts:pine shoulder:violet panel:pine tips:black tail:black wisp:black bill:black legs:brick bill=0.9',
  'vanellus-spinosus':
    'lapwing mantle:fawn cap:black tie:black flank:black belly:black tips:black tail:black bill:black eye:crimson legs:black legs=1.45',
  'vanellus-cinereus':
    'lapwing bust:ash sash:black mantle:earth tips:black bill:yellow billtip:black bill=1.4 eye:red legs:yellow legs=1.45',
  'vanellus-indicus':
    'lapwing head:black bib:black breast:black ear:white lore:red mantle:earth tips:black bill:red billtip:black bill=1.35 legs:yellow legs=1.5',
  'vanellus-gregarius':
    'lapwing body:taupe head:buff crown:black brow:white stripe:black belly:sepia stern:white tips:black legs:black legs=1.25',
  'vanellus-leucurus':
    'lapwing body:ivory bust:taupe head:stone mantle:fawn hem:white tips:black tail:white bill=1.3 legs:yellow legs=1.65',
  'anarhynchus-asiaticus':
    'plover upper:taupe breast:rufous sash:sepia brow:white forehead:white legs:sand legs=1.25',
  'anarhynchus-veredus': 'lapwing mantle:earth beret:taupe breast:apricot sash:black legs:apricot legs=1.35',
  'anarhynchus-leschenaultii':
    'plover upper:fawn band:cinnamon mask:black forehead:white bill:black bill=1.25 depth=1.25 legs:olive legs=1.15',
  'anarhynchus-alexandrinus':
    'plover mantle:sand crown:cinnamon forehead:white frontlet:black stripe:black patch:black bill:black bill=0.85 legs:black legs=0.9',
  'bartramia-longicauda':
    'shank body:ivory bust:buff upper:tan neckstreaks:umber scales:sepia bill:ochre bill=0.52 tail=2.6 eye=1.2 legs:yellow legs=0.85',
  'numenius-minutus': '@numenius-phaeopus bust:buff upper:tan bill=0.6 curve=0.14',
  'numenius-phaeopus':
    '@numenius-arquata upper:earth crown:sepia brow:cream stripe:umber bill=0.98 curve=0.28 legs=0.75',
  'numenius-tenuirostris': '@numenius-arquata bust:ivory flankstreaks:none spots:sepia bill=1.05 depth=0.85',
  'numenius-arquata':
    'godwit body:ivory bust:sand upper:fawn neckstreaks:umber flankstreaks:umber scales:umber tips:sepia bill:sepia bill=1.35 curve=0.34 depth=1.1 legs:steel legs=0.88',
  'limosa-lapponica':
    'godwit body:rufous crown:umber mantle:tan scales:sepia vent:ivory bill:sepia cere:flesh curve=-0.09 legs:charcoal legs=0.75',
  'limosa-limosa':
    'godwit bust:cinnamon crown:brown brow:cream flankbars:umber mantle:taupe dashes:sepia tips:sepia tail:black bill:apricot billtip:sepia bill=1.1 legs:charcoal legs=1.08',
  'limnodromus-scolopaceus':
    'snipe body:cinnamon crown:umber brow:cream flankbars:sepia mantle:brown scales:sepia legs:olive legs=1.6',
  'lymnocryptes-minimus':
    'snipe bust:sand crown:sepia stripe:sepia streaks:umber mantle:sepia coverts:brown dashes:pine braces:gold bill:tan billtip:sepia bill=0.6 legs:olive legs=0.8',
  'scolopax-rusticola':
    'snipe body:sand bars:brown upper:tan occiput:sepia frontlet:umber stripe:umber wing:brown scales:sepia bill:flesh billtip:umber bill=0.9 eye=1.2 legs:flesh legs=0.7 dashes:rufous',
  'gallinago-media': '@gallinago-gallinago bars:umber bar:white upperbar:white bill=0.85',
  'gallinago-gallinago':
    'snipe bust:buff crown:sepia ridge:buff stripe:umber moustache:brown necklace:umber flankbars:umber mantle:brown scales:sepia braces:cream tail:rufous bill:brown billtip:sepia bill=1.12 legs:olive',
  'xenus-cinereus':
    'sandpiper upper:grey brow:white braces:black cere:orange bill=1.5 curve=-0.16 legs:orange',
  'actitis-hypoleucos':
    'sandpiper upper:earth band:taupe throat:white brow:white spur:white ripples:umber bill:umber bill=0.9 curve=0 tail=2.2 legs:olive',
  'actitis-macularius':
    '@actitis-hypoleucos band:none spots:sepia bill:apricot billtip:black tail=1.6 legs:ochre',
  'phalaropus-tricolor':
    'shank mantle:grey crown:ash gular:peach patch:chestnut mask:black braces:chestnut bill:black depth=0.7 bill=0.85 legs:black legs=0.7',
  'phalaropus-fulicarius':
    'phalarope body:brick cap:black face:black ear:white mantle:sepia braces:buff bill:yellow billtip:black depth=1.3',
  'phalaropus-lobatus':
    'phalarope bust:slate collar:rufous gloss:rufous throat:white flank:ash mantle:charcoal braces:ochre bill:black',
  'tringa-ochropus':
    'shank bust:stone upper:sepia neckstreaks:sepia dots:ivory tail:white tailbars:black eyering:white bill=0.82 legs:olive legs=0.75',
  'tringa-solitaria': '@tringa-ochropus upper:umber tail:umber eye=1.2 legs:moss',
  'tringa-brevipes':
    'shank upper:grey bars:grey brow:white stripe:slate cere:ochre bill=0.9 legs:yellow legs=0.62',
  'tringa-stagnatilis':
    'shank upper:stone necklace:earth dashes:sepia wing:taupe depth=0.65 legs:moss legs=1.25',
  'tringa-glareola':
    'shank upper:earth brow:white neckstreaks:earth scales:sepia dots:white bill=0.72 legs:mustard legs=0.95',
  'tringa-totanus':
    'shank body:ivory bust:stone upper:earth neckstreaks:umber streaks:umber dashes:sepia bill:red billtip:sepia eyering:white legs:coral',
  'tringa-flavipes':
    'shank upper:grey neckstreaks:slate wing:earth dots:white bill=0.82 depth=0.8 legs:yellow legs=1.15',
  'tringa-erythropus':
    'shank body:black wing:charcoal dots:white flankbars:slate eyering:white bill:black jaw:red bill=1.3 depth=0.85 legs:maroon legs=1.15',
  'tringa-nebularia':
    'shank upper:ash neckstreaks:slate wing:grey dashes:charcoal tips:sepia bill:slate bill=1.2 curve=-0.07 depth=1.1 legs:moss legs=1.1',
  'tringa-melanoleuca': '@tringa-nebularia flankbars:slate wing:soot dots:white legs:gold legs=1.2',
  'arenaria-interpres':
    'plover breast:black bridle:black tear:black ridge:soot mantle:rufous broadbar:black braces:black tips:sepia bill:black bill=fine bill=1.1 eye=0.8 legs:orange legs=0.62',
  'calidris-canutus':
    'sandpiper body:cinnamon stern:white crown:earth mantle:taupe scales:sepia dots:apricot bill=0.85 depth=1.15 legs:olive legs=0.85',
  'calidris-tenuirostris':
    'sandpiper upper:grey breast:soot spots:black scapulars:rufous scales:sepia bill=1.1 legs:olive',
  'calidris-pugnax':
    'shank flank:black mantle:tan scales:sepia head:chestnut face:apricot ruff:chestnut bill:apricot billtip:sepia bill=0.66 curve=0.06 legs:orange legs=0.88 quiff:chestnut',
  'calidris-acuminata':
    'sandpiper bust:buff mantle:brown crown:rufous brow:white spots:umber scales:sepia bill=0.78 legs:olive',
  'calidris-falcinellus':
    'sandpiper upper:umber brow:white ridge:ivory necklace:umber scales:black braces:white curve=0.12 bill=1.1 legs=0.8',
  'calidris-ferruginea':
    'sandpiper body:chestnut stern:white crown:umber mantle:taupe scales:sepia eyering:white bill=1.3 curve=0.2 legs:black legs=1.25',
  'calidris-himantopus':
    'shank bars:sepia upper:taupe ear:rufous brow:white scales:sepia curve=0.1 legs:mustard',
  'calidris-ruficollis': '@calidris-minuta hood:rufous coverts:grey braces:none bill=0.55',
  'calidris-temminckii':
    'sandpiper bust:taupe throat:white mantle:taupe dashes:sepia bill=0.62 tail=1.7 legs:mustard legs=0.7',
  'calidris-subminuta': '@calidris-minuta crown:chestnut necklace:umber legs:mustard legs=1.1',
  'calidris-subruficollis':
    'lapwing body:buff stern:ivory beret:tan mantle:sand scales:sepia bill=1.1 legs:gold legs=0.9',
  'calidris-alba':
    'sandpiper mantle:silver crown:silver wing:silver dashes:ash hem:charcoal tips:black bill:black bill=0.75 curve=0 legs:black legs=0.85',
  'calidris-alpina':
    'sandpiper bust:stone upper:fawn crown:brown belly:black thighs:white necklace:sepia wing:taupe scapulars:rufous dashes:black bill:black bill=1.15 curve=0.14 legs:black',
  'calidris-maritima':
    'sandpiper bust:slate mantle:slate flankstreaks:slate scales:plum cere:orange curve=0.1 legs:gold legs=0.7',
  'calidris-bairdii':
    'sandpiper bust:sand throat:white mantle:sand necklace:brown scales:umber bill=0.75 legs:black legs=0.8',
  'calidris-melanotos':
    'sandpiper bust:sand upper:brown brow:ivory neckstreaks:sepia necklace:sepia scales:sepia braces:ivory cere:ochre bill=0.88 legs:mustard legs=1.1',
  'calidris-pusilla':
    'sandpiper upper:taupe brow:white necklace:earth scales:umber bill=0.58 depth=1.15 curve=0 legs:black',
  'calidris-mauri': '@calidris-pusilla scapulars:rufous crown:rufous flankstreaks:umber bill=0.95 curve=0.12',
  'calidris-minuta':
    'sandpiper upper:cinnamon brow:white scales:sepia braces:white bill:black bill=0.6 curve=0 legs:black legs=0.88',
  'calidris-fuscicollis':
    'sandpiper upper:grey brow:white necklace:slate flankstreaks:slate rump:white scales:umber cere:tan bill=0.78 legs:black legs=0.85',
  'cursorius-cursor':
    'lapwing body:buff stern:ivory occiput:steel brow:white stripe:black wing:sand tips:black bill=1.3 curve=0.2 legs:stone legs=1.3',
  'glareola-maldivarum': '@glareola-pratincola belly:peach tail=0.6',
  'glareola-nordmanni': '@glareola-pratincola upper:umber lore:black cere:none tail=0.8',
  'glareola-pratincola':
    'pratincole bust:fawn upper:earth bib:black throat:cream tips:sepia tail:black cere:red',
};
