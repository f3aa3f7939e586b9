export const WARBLERS = {
  'vireo-olivaceus':
    'warbler upper:moss crown:slate brow:white stripe:soot eye:crimson depth=1.4 bill=1.15 legs:steel',
  'cisticola-juncidis':
    'reedtit body:cream upper:tan flank:buff beret:umber backstreaks:sepia scales:sepia tailtip:white tail=rounded tail=0.7 bill:flesh depth=0.8 legs:flesh',
  'hippolais-icterina':
    'flycatcher body:lemon upper:moss brow:lemon wing:olive edges:ivory bill:apricot bill=1.35 eye=0.85 legs:steel',
  'hippolais-polyglotta': 'warbler body:yellow upper:olive brow:yellow bill:apricot bill=1.25 legs:brown',
  'hippolais-languida': 'warbler upper:grey brow:white tail:soot tailedge:white jaw:flesh bill=1.4 tail=1.15',
  'iduna-caligata': 'warbler body:ivory upper:fawn brow:ivory flank:cream jaw:flesh bill=0.9 legs:flesh',
  'iduna-rama': '@iduna-caligata upper:taupe flank:none bill=1.25 tail=1.12',
  'iduna-pallida': 'reedling body:ivory upper:taupe brow:ivory edges:stone jaw:apricot bill=1.1',
  'acrocephalus-schoenobaenus':
    'reedling body:cream upper:tan flank:buff throat:white crown:sepia brow:ivory stripe:umber backstreaks:umber wing:brown dashes:umber edges:buff bill=0.85 legs:taupe',
  'acrocephalus-paludicola':
    '@acrocephalus-schoenobaenus upper:ochre ridge:cream flankstreaks:umber dashes:black braces:cream legs:pink',
  'acrocephalus-melanopogon':
    '@acrocephalus-schoenobaenus upper:chestnut crown:black brow:white flank:cinnamon legs:soot',
  'acrocephalus-agricola': '@acrocephalus-scirpaceus upper:tan brow:white stripe:brown bill=0.8 tail=1.1',
  'acrocephalus-dumetorum': '@acrocephalus-scirpaceus upper:earth flank:stone rump:none brow:ivory',
  'acrocephalus-palustris': '@acrocephalus-scirpaceus upper:khaki flank:cream rump:none bill=0.92 legs:flesh',
  'acrocephalus-scirpaceus':
    'reedling body:cream upper:brown flank:buff throat:white rump:cinnamon eyering:cream bill:umber jaw:apricot legs:earth',
  'acrocephalus-arundinaceus':
    '@acrocephalus-scirpaceus brow:cream stripe:umber eyering:none bill=1.2 depth=1.5 tail=1.15',
  'helopsaltes-certhiola': '@locustella-naevia upper:brown rump:rufous brow:ivory tailtip:sepia',
  'locustella-lanceolata': '@locustella-naevia streaks:sepia tail=0.8',
  'locustella-fluviatilis':
    'reedling body:ivory upper:earth flank:taupe necklace:earth eyering:ivory bill=0.82 legs:pink',
  'locustella-luscinioides':
    'reedling body:sand upper:brown throat:ivory brow:sand vent:fawn bill=0.9 tail=graduated tail=1.2 legs:flesh',
  'locustella-naevia':
    'reedling body:cream upper:khaki backstreaks:sepia ridge:umber scales:umber bill=0.78 tail=graduated tail=1.15 legs:pink',
  'cettia-cetti':
    'warbler body:silver upper:brown flank:taupe throat:white brow:silver tail=rounded cock=48 bill=0.85 legs:flesh wing:chestnut',
  'phylloscopus-sibilatrix':
    'warbler upper:moss bib:yellow cheek:lemon brow:yellow stripe:olive edges:lime tail=0.8 jaw:apricot legs:tan',
  'phylloscopus-bonelli': 'warbler upper:taupe rump:mustard brow:ivory wing:moss edges:lime jaw:flesh',
  'phylloscopus-orientalis': '@phylloscopus-bonelli upper:grey wing:olive edges:silver',
  'phylloscopus-inornatus':
    'kinglet body:ivory upper:moss brow:lemon stripe:olive panel:soot bar:lemon upperbar:lemon edges:ivory legs:tan',
  'phylloscopus-humei': '@phylloscopus-inornatus upper:olive brow:cream bar:cream upperbar:none legs:soot',
  'phylloscopus-proregulus':
    '@phylloscopus-inornatus crown:olive brow:yellow ridge:yellow rump:yellow stripe:sepia',
  'phylloscopus-schwarzi':
    'warbler body:buff upper:olive vent:apricot brow:cream stripe:sepia depth=1.3 bill=0.85 legs:apricot',
  'phylloscopus-fuscatus': 'warbler body:stone upper:umber brow:ivory stripe:sepia bill=0.85 legs:tan',
  'phylloscopus-trochilus':
    'warbler body:ivory bust:lemon upper:moss brow:lemon stripe:olive bill:umber jaw:apricot bill=0.9 legs:apricot',
  'phylloscopus-ibericus': 'warbler bib:lemon upper:moss vent:lemon brow:yellow stripe:olive legs:umber',
  'phylloscopus-collybita':
    'warbler body:cream upper:olive flank:sand brow:cream stripe:earth bill=0.82 legs:black',
  'phylloscopus-collybita-tristis':
    '@phylloscopus-collybita body:ivory upper:taupe brow:buff edges:moss bill:black',
  'phylloscopus-coronatus':
    'warbler upper:moss crown:slate ridge:ivory brow:ivory stripe:soot vent:lemon bar:lemon jaw:orange bill=1.15',
  'phylloscopus-nitidus': '@phylloscopus-trochiloides body:lemon upper:moss brow:yellow',
  'phylloscopus-plumbeitarsus': '@phylloscopus-trochiloides upperbar:ivory legs:slate',
  'phylloscopus-trochiloides':
    'warbler body:ivory upper:olive brow:ivory stripe:soot wing:moss bar:ivory jaw:apricot bill=0.9',
  'phylloscopus-borealis': '@phylloscopus-trochiloides flankstreaks:stone bill=1.15 depth=1.15 legs:apricot',
  'sylvia-borin':
    'warbler body:stone upper:taupe belly:ivory wing:earth bill:slate bill=0.8 depth=1.3 eye=1.1 legs:slate',
  'sylvia-atricapilla':
    'warbler body:silver hood:ash mantle:taupe crown:black wing:earth bill=0.88 depth=1.15 legs:slate',
  'curruca-nisoria': 'warbler upper:grey bars:slate bar:white upperbar:white eye:yellow depth=1.3 tail=1.2',
  'curruca-curruca':
    'warbler upper:taupe cap:grey mask:slate flank:ivory wing:earth tailedge:white bill=0.8 legs:charcoal',
  'curruca-curruca-althaea': '@curruca-curruca upper:grey cap:slate wing:slate bill=1',
  'curruca-hortensis':
    'warbler upper:grey cap:charcoal mask:black flank:blush tailedge:white eye:ivory bill=1.2',
  'curruca-nana':
    'warbler body:ivory upper:stone rump:cinnamon wing:fawn tail:cinnamon eye:yellow jaw:yellow bill=0.8 legs:gold',
  'curruca-deserti': '@curruca-nana body:white upper:buff wing:buff',
  'curruca-communis':
    'warbler body:blush upper:grey mantle:earth throat:white wing:rufous panel:umber edges:cinnamon tail:earth tailedge:white eyering:white tail=1.15 bill=0.85 legs:apricot',
  'curruca-conspicillata': '@curruca-communis body:pink upper:steel lore:black panel:rufous cock=15',
  'curruca-sarda':
    'warbler body:grey upper:slate face:charcoal eyering:red jaw:coral tail=1.3 cock=42 legs:apricot',
  'curruca-undata':
    'warbler body:maroon upper:slate belly:ivory wing:soot eyering:red jaw:gold tail=1.45 cock=55 legs:ochre',
  'curruca-melanocephala':
    'warbler body:silver upper:grey head:black throat:white tail:black tailedge:white eyering:red cock=25 legs:tan',
  'curruca-iberiae': 'warbler body:cinnamon upper:steel moustache:white wing:earth eyering:red legs:apricot',
  'curruca-cantillans': 'warbler bust:brick upper:steel moustache:white wing:slate eyering:red legs:apricot',
  'regulus-ignicapilla':
    'kinglet body:ivory upper:moss cheek:ash patch:gold crown:black ridge:orange brow:white stripe:black panel:soot bar:white legs:brown',
  'regulus-regulus':
    'kinglet body:stone upper:moss beret:black ridge:yellow panel:soot pocket:black bar:white upperbar:white edges:lemon legs:brown eyering:ivory',
  'parkesia-noveboracensis': 'pipit body:cream upper:umber streaks:sepia brow:cream tail=0.7 legs:flesh',
  'leiothlypis-peregrina': 'warbler upper:moss cap:ash brow:white stripe:slate tail=0.75',
  'setophaga-striata':
    'warbler mantle:grey cap:black malar:black flankstreaks:black backstreaks:black bar:white upperbar:white legs:gold',
  'setophaga-coronata':
    'warbler upper:steel mask:black brow:white ridge:yellow rump:yellow flank:yellow streaks:black bar:white upperbar:white',
};
