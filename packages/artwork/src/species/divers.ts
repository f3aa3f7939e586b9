export const DIVERS = {
  'tachybaptus-ruficollis':
    'dabchick body:umber side:tan stern:cream hood:chestnut cap:sepia hindneck:sepia wing:sepia tail:cream bill:black bill=0.9 cere:lemon',
  'podilymbus-podiceps':
    'dabchick body:taupe cap:earth chin:black stern:white wing:earth bill:ivory billband:black bill=stout depth=1.4 eyering:white',
  'podiceps-auritus':
    'dabchick body:chestnut head:black hindneck:black wing:charcoal bill:black eye:red spray:gold brow:gold',
  'podiceps-grisegena':
    'grebe body:taupe bust:chestnut head:silver cap:black hindneck:sepia wing:sepia bill:charcoal cere:yellow jaw:yellow bill=0.9',
  'podiceps-cristatus':
    'grebe side:tan stern:taupe hindneck:umber crown:black mantle:umber tippet:sepia tippetbase:rufous tufts:black bill:rose eye:red',
  'podiceps-nigricollis':
    'dabchick body:black side:chestnut spray:gold bill:black curve=-0.1 depth=0.8 eye:red',
  'gavia-stellata':
    'diver neck:grey gular:chestnut hindneck:slate side:soot stern:soot wing:soot curve=-0.1 depth=0.8 eye:red',
  'gavia-immer':
    'diver neck:black patch:white side:black stern:black wing:black dots:white ladder:white bill:black depth=1.15 eye:red',
  'gavia-adamsii': '@gavia-immer bill:lemon curve=-0.08 bill=1.12',
  'gavia-pacifica': '@gavia-arctica neck:silver gular:plum hip:none bill=0.85',
  'gavia-arctica':
    'diver neck:grey gular:black necklace:black side:black stern:black hip:white wing:black dashes:white ladder:white bill:black eye:red',
};
