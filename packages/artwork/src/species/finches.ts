export const FINCHES = {
  'taeniopygia-guttata':
    'finch body:ivory bust:ash mantle:taupe ear:orange tear:black gorget:black flank:rufous tail:black tailbars:white tail=0.7 bill:red legs:orange',
  'passer-montanus':
    'sparrow body:stone mantle:tan hood:white cap:chestnut spot:black chin:black lore:black backstreaks:sepia wing:brown dashes:sepia upperbar:white bar:cream edges:buff bill:black bill=0.88 legs:flesh',
  'passer-hispaniolensis': '@passer-montanus body:ivory spot:none bib:black streaks:black bill=1.05',
  'passer-domesticus':
    'sparrow body:stone upper:chestnut mantle:brown rump:grey cheek:silver beret:grey forehead:grey bib:black lore:black backstreaks:sepia wing:rufous dashes:sepia upperbar:white edges:buff tail:umber legs:flesh',
  'fringilla-montifringilla':
    'finch bust:orange upper:black rump:white flankstreaks:soot shoulder:orange bar:apricot edges:apricot bill:yellow billtip:black legs:brown',
  'fringilla-spodiogenys': '@fringilla-coelebs body:blush ear:steel back:moss lore:black eyering:white',
  'fringilla-coelebs':
    'finch body:flesh visage:brick vent:white crown:steel nape:steel forehead:black back:chestnut rump:moss wing:black shoulder:white bar:white edges:cream tailedge:white bill:steel depth=0.85 legs:brown',
  'coccothraustes-coccothraustes':
    'finch body:fawn head:cinnamon nape:ash mantle:umber vent:white lore:black chin:black wing:navy coverts:ivory shoulder:umber tail:tan tailtip:white tail=0.68 bill:slate bill=1.35 depth=1.65 eye:tan legs:flesh',
  'carpodacus-erythrinus':
    'finch body:ivory bust:red mantle:brown rump:red bar:pink bill:taupe bill=stout bill=0.8 legs:brown',
  'pinicola-enucleator':
    'finch body:rose hood:crimson belly:ash vent:ash wing:charcoal bar:white upperbar:white edges:white bill=stout bill=0.8 tail=1.2',
  'pyrrhula-pyrrhula':
    'finch body:coral mantle:steel cap:black chin:black stern:white wing:black bar:white shoulder:steel panel:navy bill:black bill=stout bill=0.62',
  'bucanetes-githagineus':
    'finch body:pink upper:fawn cap:ash edges:rose bill:coral bill=stout bill=0.75 depth=1.15 tail=0.8 legs:flesh',
  'chloris-chloris':
    'finch body:moss belly:mustard vent:yellow lore:olive wing:grey hem:yellow tips:charcoal tail:charcoal tailedge:yellow bill:pink depth=1.15 tail=0.85 legs:pink',
  'linaria-flavirostris':
    'finch body:ivory bust:buff upper:tan streaks:umber backstreaks:sepia rump:rose wing:umber bar:buff bill:yellow bill=0.68 depth=0.8',
  'linaria-cannabina':
    'finch body:cream flank:tan hood:taupe throat:ivory breast:crimson forehead:crimson mantle:rufous tips:black hem:white tail:sepia tailedge:white bill:slate bill=0.78 depth=0.85',
  'acanthis-flammea':
    'finch upper:taupe breast:rose flankstreaks:umber backstreaks:sepia forehead:crimson chin:black lore:sepia wing:umber bar:white bill:yellow bill=0.65 depth=0.75',
  'acanthis-flammea-cabaret': '@acanthis-flammea body:cream upper:tan bar:buff',
  'acanthis-flammea-hornemanni':
    '@acanthis-flammea upper:silver breast:blush flankstreaks:none wing:slate edges:white bill=0.52',
  'loxia-leucoptera': '@loxia-curvirostra body:rose wing:black bar:white upperbar:white depth=1',
  'loxia-pytyopsittacus': '@loxia-curvirostra depth=1.55 bill=1.3',
  'loxia-curvirostra':
    'finch body:brick rump:coral vent:stone wing:umber bill:slate bill=crossed bill=1.3 depth=1.15 tail=0.75',
  'carduelis-carduelis':
    'finch mantle:tan breast:fawn flank:fawn crown:black crescent:black face:red lore:black rump:white wing:black broadbar:yellow flash:yellow mirrors:white tail=0.85 bill:blush billtip:soot bill=1.05 depth=0.82 legs:flesh',
  'serinus-canaria':
    'finch body:yellow wing:lemon tips:cream tail:lemon bill:pink bill=0.78 depth=0.85 legs:pink',
  'serinus-serinus':
    'finch bust:yellow mantle:moss ear:olive occiput:olive rump:yellow flankstreaks:sepia backstreaks:sepia wing:umber bar:lemon bill:taupe bill=0.5 depth=0.85 tail=0.82',
  'spinus-spinus':
    'finch bust:yellow mantle:moss ear:moss crown:black forehead:black chin:black rump:yellow flankstreaks:soot wing:black bar:yellow upperbar:yellow edges:lemon tailedge:yellow bill:taupe depth=0.72 tail=0.75',
  'plectrophenax-nivalis':
    'sparrow mantle:sand crown:tan spot:tan gorget:buff backstreaks:black dashes:black wing:white tips:black tail:black tailedge:white bill:gold bill=0.8 depth=0.85 legs:black',
  'calcarius-lapponicus':
    'sparrow head:black bib:black breast:black mantle:tan nape:rufous arc:white flankstreaks:black scales:sepia bill:yellow depth=0.85 legs:black',
  'emberiza-schoeniclus':
    'bunting mantle:brown head:black bib:black moustache:white rump:grey flankstreaks:brown backstreaks:black wing:rufous dashes:black edges:buff tail:sepia tailedge:white legs:brown',
  'emberiza-chrysophrys':
    '@emberiza-rustica mantle:brown gorget:none brow:yellow ridge:white flankstreaks:sepia',
  'emberiza-rutila':
    'bunting body:yellow neck:chestnut mantle:chestnut flankstreaks:olive bill:taupe legs:flesh',
  'emberiza-aureola':
    'bunting body:yellow upper:chestnut visage:black gorget:chestnut shoulder:white bar:white bill:flesh legs:flesh',
  'emberiza-pusilla':
    'bunting mantle:brown head:cinnamon beret:sepia ridge:rufous streaks:sepia dashes:sepia eyering:ivory tailedge:white tail=0.82 legs:flesh',
  'emberiza-rustica':
    'bunting mantle:rufous cap:black ear:black brow:white gorget:rufous flankstreaks:rufous dashes:sepia bar:white tailedge:white bill:flesh legs:flesh',
  'emberiza-spodocephala':
    'bunting body:lemon neck:slate blaze:black mantle:brown dashes:sepia flankstreaks:brown bill:flesh legs:flesh',
  'emberiza-melanocephala':
    'bunting body:yellow mantle:rufous cap:black ear:black wing:earth edges:ivory bill:steel bill=1.2 legs:flesh',
  'emberiza-bruniceps':
    'bunting body:yellow mantle:moss head:rufous bib:rufous wing:earth edges:ivory bill:steel bill=1.2 legs:flesh',
  'emberiza-calandra':
    'bunting body:cream upper:fawn streaks:umber malar:umber backstreaks:sepia scales:umber bill:buff depth=1.35 bill=1.15 tail=0.85 legs:flesh',
  'emberiza-cia':
    'bunting body:cinnamon neck:ash beret:black stripe:black moustache:black mantle:brown dashes:black upperbar:white bill:steel legs:flesh',
  'emberiza-buchanani': '@emberiza-hortulana body:flesh neck:none cap:ash nape:ash throat:ivory mantle:taupe',
  'emberiza-hortulana':
    'bunting body:cinnamon neck:moss throat:lemon malar:olive mantle:brown dashes:sepia edges:buff eyering:lemon bill:pink legs:flesh',
  'emberiza-caesia': '@emberiza-hortulana body:rufous neck:steel throat:apricot malar:slate eyering:white',
  'emberiza-cirlus': '@emberiza-citrinella crown:olive band:moss stripe:black throat:black rump:olive',
  'emberiza-leucocephalos':
    '@emberiza-citrinella body:white visage:chestnut spot:white beret:sepia ridge:white',
  'emberiza-citrinella':
    'bunting body:yellow mantle:tan stripe:olive moustache:olive sash:cinnamon rump:rufous flankstreaks:chestnut backstreaks:sepia wing:brown dashes:sepia edges:buff tailedge:white bill:steel legs:flesh',
  'junco-hyemalis':
    'sparrow body:slate belly:white vent:white tailedge:white bill:pink depth=0.85 legs:flesh',
  'zonotrichia-albicollis':
    'sparrow body:ash mantle:rufous crown:black ridge:white brow:white stripe:black throat:white dimple:yellow dashes:sepia bar:white tail=1.2 legs:flesh',
  'melospiza-melodia':
    'sparrow upper:brown cheek:ash brow:ash malar:umber streaks:chestnut dashes:sepia tail=1.25 bill:taupe legs:flesh',
  'xanthocephalus-xanthocephalus': 'thrush body:black bust:gold lore:black pocket:white bill=cone depth=1.4',
  'dolichonyx-oryzivorus':
    'bunting body:black nape:lemon rump:white oval:white edges:buff tail=0.8 bill=1.15',
  'icterus-galbula':
    'oriole body:orange hood:black back:black wing:black shoulder:orange bar:white edges:white tailedge:orange bill:steel',
  'quiscalus-quiscula':
    'thrush body:sepia neck:navy wing:plum tail=graduated tail=1.5 bill=1.3 depth=1.2 eye:lemon',
  'passerina-cyanea':
    'finch body:blue head:cobalt lore:black panel:navy edges:blue bill:ash bill=0.85 depth=0.85',
};
