export const THRUSHES = {
  'mimus-polyglottos':
    'thrush body:ivory upper:grey lore:soot wing:soot bar:white upperbar:white pocket:white tailedge:white tail=1.45 cock=20 bill=0.8 eye:lemon',
  'cinclus-cinclus': 'dipper body:charcoal hood:umber waistcoat:chestnut bodice:white cock=20 legs:taupe',
  'zoothera-aurea':
    'thrush body:ivory upper:ochre bars:black backstreaks:black ripples:black bill=1.15 legs:flesh',
  'catharus-minimus': 'chat upper:khaki ear:grey flank:stone necklace:sepia jaw:gold legs:flesh',
  'geokichla-sibirica': 'thrush body:charcoal brow:white vent:silver bill:black legs:gold',
  'turdus-viscivorus':
    'thrush body:ivory upper:taupe spots:black edges:ivory tailedge:ivory tail=1.15 eyering:ivory legs:ochre malar:earth',
  'turdus-philomelos':
    'thrush body:ivory bust:buff upper:brown spots:umber malar:umber upperbar:buff eyering:cream jaw:ochre tail=0.85 legs:pink',
  'turdus-iliacus':
    'thrush body:ivory flank:brick upper:umber streaks:umber brow:cream moustache:cream jaw:gold tail=0.85 legs:flesh',
  'turdus-merula': 'thrush body:black coverts:charcoal bill:gold depth=1.15 eyering:gold cock=36 legs:umber',
  'turdus-pilaris':
    'thrush bib:buff breast:ochre upper:steel back:chestnut necklace:black flankstreaks:black lore:black brow:white tail:black bill:gold billtip:sepia tail=1.1',
  'turdus-torquatus':
    'thrush body:black gorget:white sash:white wing:charcoal edges:ash bill:yellow billtip:sepia',
  'turdus-atrogularis': 'thrush body:ivory apron:black upper:taupe lore:black flankstreaks:stone jaw:gold',
  'turdus-eunomus': 'thrush upper:sepia spots:black gorget:black brow:white wing:rufous jaw:gold',
  'turdus-obscurus':
    'thrush breast:apricot flank:apricot hood:grey mantle:brown brow:white lore:black chin:white jaw:gold legs:ochre',
  'turdus-migratorius':
    'thrush body:rufous mantle:slate hood:black chin:white vent:white eyering:white bill:gold',
  'cercotrichas-galactotes':
    'wheatear body:ivory upper:tan brow:white stripe:umber tail:rufous tailtip:black tail=1.35 cock=75 bill=1.25 legs:flesh',
  'muscicapa-sibirica': 'flycatcher upper:soot breast:taupe flank:taupe eyering:white bill=0.72',
  'muscicapa-striata':
    'flycatcher body:ivory upper:taupe necklace:earth ridge:earth wing:earth edges:stone bill=1.15',
  'erithacus-rubecula': 'chat body:ivory flank:sand upper:brown halo:ash apron:orange legs:brown',
  'irania-gutturalis':
    'chat body:orange upper:steel ear:black lore:black throat:white brow:white vent:white tail:black tail=1.2 bill=1.2',
  'luscinia-luscinia':
    'chat body:stone upper:umber throat:ivory necklace:taupe tail:chestnut eyering:stone cock=25 legs:flesh',
  'luscinia-megarhynchos':
    'chat body:cream breast:sand upper:brown rump:rufous tail:rufous tail=rounded eyering:ivory cock=42 tail=1.18 legs:flesh',
  'luscinia-svecica':
    'chat body:ivory flank:sand upper:earth waistcoat:rufous breast:black bodice:blue star:white brow:white tailbase:rufous tail:sepia cock=42',
  'calliope-calliope':
    'chat body:stone upper:earth bib:slate throat:red lore:black brow:white moustache:white cock=35 legs:flesh',
  'ficedula-parva':
    'chat body:ivory upper:earth hood:grey throat:orange tail:black tailedge:white eyering:white cock=45 bill=0.8 legs=0.75',
  'ficedula-semitorquata': '@ficedula-hypoleuca patch:white upperbar:white',
  'ficedula-albicollis': '@ficedula-hypoleuca collar:white rump:white pocket:white',
  'ficedula-hypoleuca':
    'flycatcher upper:black forehead:white broadbar:white edges:white tailedge:white bill:black bill=0.85',
  'tarsiger-cyanurus': 'chat body:ivory upper:blue flank:orange brow:white tail:cobalt bill=0.85',
  'phoenicurus-ochruros':
    'chat body:slate bust:charcoal apron:black crown:slate vent:apricot rump:orange wing:charcoal edges:white tail:rufous legs:black',
  'phoenicurus-phoenicurus':
    'chat body:orange vent:cream upper:steel visage:black throat:black forehead:white rump:orange wing:soot tail:rufous legs:black',
  'monticola-saxatilis':
    'oriole body:orange neck:steel mantle:slate rump:white wing:sepia tail:rufous tail=0.72',
  'monticola-solitarius': 'thrush body:slate bust:steel wing:navy bill=1.2 tail=0.9',
  'saxicola-rubetra':
    'chat body:cream bust:apricot upper:tan cap:umber ear:sepia brow:white moustache:white backstreaks:sepia scales:sepia pocket:white tail:sepia tail=0.72',
  'saxicola-maurus': '@saxicola-rubicola body:white collar:white rump:white mantle:black',
  'saxicola-stejnegeri': '@saxicola-rubicola body:cream rump:peach depth=1.25',
  'saxicola-rubicola':
    'chat body:peach bust:orange vent:ivory upper:sepia hood:black patch:white upperbar:white edges:tan tail=0.75 legs:black',
  'oenanthe-deserti':
    'wheatear body:ivory bust:buff upper:sand ear:black throat:black brow:ivory wing:black tail:black',
  'oenanthe-hispanica':
    'wheatear body:cream upper:apricot breast:peach mask:black rump:white wing:black tail:white tailtip:black',
  'oenanthe-pleschanka':
    'wheatear mantle:black visage:black bib:black crown:silver rump:white tail:white tailtip:black',
  'oenanthe-melanoleuca':
    'wheatear upper:ivory visage:black throat:black wing:black tail:white tailtip:black',
  'oenanthe-seebohmi': '@oenanthe-oenanthe bust:ivory throat:black',
  'oenanthe-oenanthe':
    'wheatear body:ivory bust:peach upper:ash mask:black brow:white rump:white wing:black tail:white tailtip:black tail=0.85 legs:black',
  'oenanthe-isabellina':
    'wheatear body:cream upper:sand brow:ivory lore:sepia rump:white wing:fawn pocket:black tail:black tail=0.78 legs=1.15',
  'oenanthe-leucopyga': 'wheatear body:black crown:white stern:white tail:white',
};
