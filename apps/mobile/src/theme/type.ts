export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heading: 'Cabin_500Medium',
  bird: 'Quicksand_700Bold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  total: face(fonts.bold, 40, 44),
  hero: face(fonts.heading, 30, 40),
  title: face(fonts.heading, 22, 30),
  figure: face(fonts.bold, 24, 30),
  section: face(fonts.heading, 18, 22),
  button: face(fonts.semibold, 17, 22),
  birdLarge: face(fonts.bird, 20, 25),
  bird: face(fonts.bird, 16, 20),
  body: face(fonts.regular, 15, 20),
  strong: face(fonts.semibold, 15, 20),
  prose: face(fonts.regular, 15, 25),
  note: face(fonts.heading, 16, 22),
  secondary: face(fonts.regular, 13, 17),
  label: face(fonts.semibold, 13, 17),
  scientific: face(fonts.italic, 13, 17),
  caption: face(fonts.regular, 12, 16),
  tag: face(fonts.semibold, 11, 15),
};

export type TypeName = keyof typeof typeScale;
