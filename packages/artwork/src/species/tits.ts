export const TITS = {
  'remiz-pendulinus':
    'reedtit body:cream hood:silver back:chestnut mask:black forehead:black flank:peach wing:umber coverts:chestnut edges:cream bill:slate bill=1.15 tail=0.85',
  'cyanistes-caeruleus':
    'tit body:yellow mantle:moss hood:navy nape:navy jowl:white beret:blue stripe:navy wing:blue bar:white tail:blue bill=0.78 tail=0.9 legs:steel',
  'parus-major':
    'tit body:yellow mantle:moss rump:steel vent:white hood:black tie:black cheek:white wing:steel bar:white tail:slate tailedge:white bill:black legs:steel',
  'periparus-ater':
    'tit body:sand upper:slate hood:black cheek:white occiput:white bar:white upperbar:white tail=0.8 legs:slate',
  'lophophanes-cristatus':
    'tit body:cream upper:brown head:black throat:black jowl:white hook:black beret:slate peak:slate eye:maroon legs:steel tail=0.9',
  'poecile-palustris': 'tit body:cream mantle:taupe cheek:white cap:black chin:black bill=0.85 legs:slate',
  'poecile-montanus':
    'tit body:ivory flank:buff mantle:earth hood:white cap:sepia throat:sepia edges:ivory legs:slate',
  'panurus-biarmicus':
    'reedtit body:peach flank:cinnamon mantle:cinnamon hood:ash throat:white lore:black tear:black vent:black panel:sepia hem:white tail:cinnamon tail=graduated tail=1.7 bill:gold eye:gold legs:black',
  'aegithalos-caudatus':
    'kinglet flank:blush vent:pink mantle:black arc:black scapulars:pink edges:white tailedge:white tail=graduated tail=3 bill=0.5 depth=1.3 eye=0.8 bill:black legs:black',
  'suthora-webbiana':
    'kinglet body:fawn hood:flesh cap:cinnamon wing:rufous tail:earth tail=graduated tail=2.2 bill:taupe bill=stout bill=0.65 depth=2.4',
  'tichodroma-muraria':
    'creeper body:grey bib:black wing:crimson tips:black mirrors:white tail:black tail=0.7 bill=1.25 curve=0.14',
  'sitta-europaea':
    'nuthatch body:apricot vent:rufous upper:steel cheek:white chin:white stripe:black lore:black bill:slate legs:tan',
  'certhia-familiaris': '@certhia-brachydactyla body:white flank:none upper:tan brow:white bill=0.8',
  'certhia-brachydactyla':
    'creeper body:ivory flank:sand upper:brown brow:cream backstreaks:cream wing:umber dashes:cream bar:buff ladder:buff tail:brown bill:umber legs:flesh',
  'troglodytes-troglodytes':
    'wren body:sand upper:brown rump:rufous brow:cream wing:rufous ladder:umber tail:rufous tailbars:umber bill:umber legs:flesh flank:tan',
  'prunella-collaris':
    'wheatear body:grey chin:white flankstreaks:rufous mantle:taupe dashes:sepia coverts:black bar:white jaw:yellow legs:brick legs=0.7',
  'prunella-modularis':
    'sparrow body:taupe bust:grey mantle:brown crown:earth ear:earth flankstreaks:umber backstreaks:sepia scales:sepia bill=fine depth=0.48 eye:chestnut legs:apricot',
  'prunella-montanella':
    '@prunella-modularis body:cream bust:buff mantle:chestnut crown:sepia ear:sepia brow:buff',
};
