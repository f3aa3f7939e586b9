export const SWALLOWS = {
  'hirundapus-caudacutus':
    'swift body:sepia back:stone throat:white vent:white wing:navy tail=square tail=0.5',
  'tachymarptis-melba': 'swift upper:earth band:earth stern:earth',
  'apus-pacificus': 'swift body:black throat:silver bars:grey rump:white tail=1.2',
  'apus-caffer': 'swift body:black mantle:navy throat:white rump:white wing:black tail=1.3',
  'apus-horus': 'swift body:black bib:white rump:white hip:white tail=0.85',
  'apus-affinis': 'swift body:black throat:white forehead:grey rump:white tail=square tail=0.6',
  'apus-apus': 'swift body:sepia chin:stone',
  'apus-pallidus': 'swift body:earth throat:ivory lore:sepia bars:taupe tips:umber',
  'riparia-riparia': 'swallow upper:earth band:earth tail=0.75',
  'ptyonoprogne-rupestris': 'swallow body:stone upper:taupe vent:earth panel:umber tail=square tail=0.62',
  'hirundo-rustica':
    'swallow body:ivory upper:navy band:navy throat:brick forehead:brick tail=streamers tail=1.1',
  'delichon-urbicum': 'swallow upper:navy rump:white wing:black tail=0.9',
  'cecropis-rufula':
    'swallow body:cream hood:peach nape:rufous crown:navy mantle:navy rump:apricot vent:black tail=streamers',
  'cecropis-daurica': '@cecropis-rufula streaks:umber nape:navy rump:rufous',
};
