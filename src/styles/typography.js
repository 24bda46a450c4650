// Each weight is its own family, named like its file, which Android and iOS both resolve.
export const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  panelDisplay: 'Galmuri11-Bold'
}

export const TYPOGRAPHY = {
  headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 }
}
