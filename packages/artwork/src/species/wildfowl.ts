export const WILDFOWL = {
  'oxyura-leucocephala':
    'pochard body:cinnamon chest:chestnut collar:black head:white ridge:black bill:sky bill=goose depth=1.35 tail:sepia tail=2.2 cock=48',
  'oxyura-jamaicensis':
    'pochard body:chestnut head:white cap:black stern:white bill:sky tail:sepia tail=1.9 cock=45',
  'cygnus-melancoryphus': 'wildswan hood:black stripe:white bill:steel knob:red',
  'cygnus-olor': 'swan lore:black bill:orange knob:black tips:white tail:white bill=1.1',
  'cygnus-atratus': 'swan body:black wing:charcoal scales:soot tips:white bill:red billband:white eye:red',
  'cygnus-columbianus': 'wildswan lore:yellow bill:black cere:yellow bill=0.85 tips:white',
  'cygnus-cygnus': 'wildswan lore:yellow bill:yellow billtip:black jaw:black bill=1.1 tips:white',
  'branta-bernicla':
    'goose body:slate bust:black stern:white flankbars:ash necklet:white wing:soot tips:black tail:black bill:black bill=0.8 legs:black',
  'branta-bernicla-nigricans':
    '@branta-bernicla body:sepia flank:white flankbars:none collar:white wing:sepia',
  'branta-bernicla-hrota': '@branta-bernicla body:silver flankbars:taupe wing:earth',
  'branta-ruficollis':
    'goose body:black stern:white flank:white bust:white neck:brick chest:brick head:black hindneck:black cheek:white ear:brick lore:black dimple:white bar:white bill:black bill=0.55 legs:black',
  'branta-canadensis':
    'goose body:stone side:taupe flankbars:earth stern:white neck:black wing:earth ripples:stone tail:black bill:black legs:black chinstrap:white',
  'branta-leucopsis':
    'goose bust:black visage:white flankbars:silver wing:grey ripples:charcoal tail:black bill:black bill=0.65 legs:black eye=1.15',
  'branta-hutchinsii': '@branta-canadensis shelduck body:taupe side:earth bill=goose bill=0.6',
  'anser-indicus':
    'goose body:silver neck:slate foreneck:white head:white arc:black occiput:black flankbars:grey stern:white wing:ash ripples:white bill:gold legs:gold',
  'anser-canagicus':
    'goose body:steel hood:white gular:black chin:black bars:charcoal ripples:black tail:white bill:pink bill=0.75 legs:orange',
  'anser-rossii': 'shelduck tips:black bill:rose cere:steel bill=goose bill=0.6 legs:rose',
  'anser-caerulescens': 'goose tips:black bill:rose jaw:sepia legs:rose',
  'anser-anser':
    'goose body:taupe side:stone flankbars:earth stern:white wing:earth coverts:taupe ripples:stone tail:ivory bill:orange depth=1.12 legs:pink',
  'anser-anser-f-domesticus': 'goose bill:orange depth=1.12 legs:orange tips:white eye:sky',
  'anser-cygnoides':
    'goose body:sand neck:ivory hindneck:umber cap:umber flankbars:earth stern:white wing:earth ripples:stone bill:black knob:black legs:orange',
  'anser-erythropus': '@anser-albifrons neck:umber forehead:white eyering:yellow bill=0.68',
  'anser-albifrons':
    'goose body:taupe neck:earth blaze:white flankbars:sepia stern:white wing:umber ripples:taupe hem:white bill:pink bill=0.92 legs:orange',
  'anser-serrirostris':
    'goose body:taupe neck:umber head:sepia flankbars:umber stern:white wing:umber ripples:stone hem:white bill:black billband:orange depth=1.1 legs:orange',
  'anser-brachyrhynchus':
    '@anser-serrirostris body:fawn wing:grey billband:rose bill=0.8 depth=0.95 legs:rose',
  'anser-fabalis':
    '@anser-serrirostris neck:earth head:umber bill:orange cere:black billtip:black bill=1.2 depth=0.95',
  'callonetta-leucophrys':
    'duck body:ash chest:pink hood:sand beret:black hindneck:black necklace:sepia stern:black hip:white wing:chestnut speculum:green bill:steel',
  'cairina-moschata':
    'shelduck body:black bust:white neckstreaks:black goggle:red lore:red wing:pine shoulder:white bill:pink knob:red legs:ochre tail=1.6',
  'aix-galericulata':
    'duck body:ochre chest:plum hood:orange swoosh:white beret:green spur:white stern:white wing:pine mane:chestnut sail:orange bill:red bill=0.72',
  'aix-sponsa':
    'duck body:buff chest:maroon hood:pine throat:white arc:white spur:white stern:plum wing:navy mane:green bill:coral billtip:black bill=0.8 eye:red tail=1.4',
  'chloephaga-picta':
    'goose flankbars:black wing:grey ripples:charcoal shoulder:white tail:black bill:black bill=0.65 legs:black legs=1.3',
  'alopochen-aegyptiaca':
    'goose body:sand hood:stone collar:chestnut goggle:chestnut blotch:chestnut wing:brown panel:chestnut hem:white speculum:green tips:black tail:black bill:rose bill=0.9 eye:gold legs:rose legs=1.4',
  'tadorna-tadorna':
    'shelduck hood:pine belt:rufous vent:cinnamon wing:white scapulars:black coverts:white panel:chestnut speculum:green tips:black tail:white bill:red knob:red legs:pink',
  'tadorna-cana': '@tadorna-ferruginea body:cinnamon hood:grey collar:none',
  'tadorna-ferruginea':
    'shelduck body:orange hood:buff collar:black hem:white tips:black tail:black bill:black bill=0.85 legs:black',
  'clangula-hyemalis':
    'pochard side:silver belt:sepia goggle:stone patch:sepia wing:sepia scapulars:white tail:black tail=3.2 cock=24 bill:black billband:rose bill=0.7',
  'polysticta-stelleri':
    'pochard body:apricot hood:white collar:black occiput:moss goggle:pine stern:black wing:navy braces:white bill:steel',
  'somateria-fischeri':
    '@somateria-mollissima chest:charcoal cap:none head:moss goggle:white bill:orange bill=0.9',
  'somateria-spectabilis':
    'pochard body:black chest:peach hood:white cap:sky nape:sky cheek:mint hip:white bill:red bill=0.75 shield:gold knob:gold',
  'somateria-mollissima':
    'pochard body:black chest:blush hood:white nape:mint cap:black hip:white wing:white tips:black tail:black bill:mustard bill=goose depth=1.15 bill=1.1',
  'histrionicus-histrionicus':
    'pochard body:navy side:chestnut blaze:white spot:white necklet:white spur:white braces:white bill:steel bill=0.65 tail=1.5',
  'melanitta-nigra': 'pochard body:black bill:black billband:gold knob:black tail=1.5 cock=20',
  'melanitta-americana': 'pochard body:black bill:black cere:gold knob:gold tail=1.5 cock=14',
  'melanitta-perspicillata':
    'pochard body:black nape:white frontlet:white bill:orange cere:white bill=goose depth=1.35 eye:white',
  'melanitta-fusca':
    'pochard body:black speculum:white bill:gold cere:black eye:white eyering:white depth=1.1',
  'bucephala-albeola':
    'pochard head:plum forehead:pine swoosh:white occiput:white wing:black hem:white bill:steel bill=0.65',
  'bucephala-clangula':
    'pochard head:pine dimple:white stern:black wing:black coverts:white braces:white bill:black bill=0.72 eye:yellow',
  'mergellus-albellus':
    'pochard side:silver goggle:black lore:black necklet:black spur:black stern:grey wing:black scapulars:white braces:black quiff:white bill:slate bill=0.7 depth=0.8',
  'lophodytes-cucullatus':
    'sawbill side:cinnamon hood:black spur:black stern:sepia wing:black braces:white helmet:black helmetpatch:white bill:black bill=0.75 eye:yellow',
  'mergus-serrator':
    'sawbill body:ash chest:cinnamon hood:pine collar:white necklace:sepia spur:black wing:black coverts:white shag:pine bill:red eye:red depth=0.85',
  'mergus-merganser':
    'sawbill body:ivory hood:pine stern:ash wing:white scapulars:black tips:black tail:grey mane:pine bill:crimson',
  'marmaronetta-angustirostris': 'duck body:sand mask:earth speckles:ivory wing:fawn dots:ivory',
  'netta-rufina': 'pochard body:black side:white hood:rufous crown:apricot wing:earth bill:red eye:red',
  'netta-peposaca': 'pochard body:black side:ash vent:white bill:rose knob:red eye:red',
  'aythya-nyroca': 'pochard body:chestnut vent:white wing:sepia bill:slate billtip:black eye:white',
  'aythya-ferina':
    'pochard body:black side:silver hood:chestnut wing:ash tail:soot bill:black billband:ash eye:red',
  'aythya-valisineria': '@aythya-ferina side:white wing:silver face:sepia billband:none bill=1.3',
  'aythya-collaris':
    'pochard body:black side:ash spur:white bill:slate billband:white billtip:black eye:gold',
  'aythya-americana':
    '@aythya-ferina hood:rufous side:grey wing:grey bill:sky billband:white billtip:black eye:yellow',
  'aythya-fuligula': 'pochard body:black side:white tuft:black bill:steel billtip:black eye:yellow',
  'aythya-affinis': '@aythya-marila hood:plum ripples:slate bill=0.9',
  'aythya-marila':
    'pochard body:black side:white hood:pine wing:silver ripples:grey tail:black bill:steel eye:yellow',
  'sibirionetta-formosa':
    'duck body:steel chest:fawn hood:buff nape:green crown:sepia tear:black spur:white stern:black wing:brown braces:cream bill=0.85',
  'spatula-querquedula':
    'duck body:brown side:ash head:maroon arc:white necklace:sepia wing:slate braces:white',
  'spatula-discors':
    'duck body:tan speckles:sepia hood:slate blaze:white stern:black hip:white wing:umber coverts:sky bill:black',
  'spatula-cyanoptera':
    'duck body:chestnut stern:black wing:umber coverts:sky braces:buff bill:black bill=1.1 eye:red',
  'spatula-clypeata':
    'duck side:rufous hood:pine stern:black hip:white wing:black coverts:sky braces:white tail:white bill:black bill=1.3 depth=1 eye:yellow bill=shovel',
  'mareca-falcata':
    'duck body:ash speckles:slate hood:green crown:maroon throat:white stern:black vent:cream panel:black edges:white mane:green bill:black',
  'mareca-strepera':
    'duck body:grey hood:taupe crown:earth necklace:charcoal stern:black scapulars:taupe speculum:white bill:black bill=0.92',
  'mareca-penelope':
    'duck body:ash chest:pink hood:chestnut forehead:buff ridge:buff stern:black hip:white wing:grey panel:charcoal hem:white bill:steel billtip:black bill=0.72',
  'mareca-americana':
    '@mareca-penelope body:mauve chest:mauve hood:stone forehead:white ridge:white swoosh:green wing:fawn',
  'mareca-sibilatrix':
    'duck side:apricot hood:black swoosh:green face:white necklace:black wing:black braces:white bill:steel bill=0.78',
  'anas-platyrhynchos':
    'duck body:silver chest:maroon hood:green collar:white stern:black wing:taupe speculum:cobalt tail:white curl:black bill:yellow',
  'anas-platyrhynchos-f-domesticus':
    'duck body:umber chest:white hood:pine stern:black wing:sepia tips:white curl:black bill:gold',
  'anas-bahamensis':
    'duck body:tan speckles:sepia head:white cap:brown wing:brown scales:sepia tail:buff tail=1.5 bill:slate cere:red',
  'anas-acuta':
    'duck side:ash head:umber hindneck:umber stern:black hip:cream wing:grey braces:black tail:black tail=2.7 bill:steel',
  'anas-crecca':
    'duck body:grey chest:cream necklace:umber hood:chestnut swoosh:green stern:black vent:lemon hem:white speculum:green bill=0.85',
  'anas-carolinensis': '@anas-crecca hem:none spur:white',
};
