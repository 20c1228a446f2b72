const lightColors = {
  background: "#FCF9F4",
  surface: "#FFFEFE",
  surfaceMuted: "#F2EAE2",
  header: "#F3D3D5",
  accent: "#D68089",
  accentSoft: "#F8E7E8",
  onAccentSoft: "#A8404F",
  primary: "#B9505F",
  onPrimary: "#FFFFFF",
  text: "#4A382F",
  textMuted: "#7D6355",
  border: "#DCCFC3",
  notice: "#E9E5F4",
  success: "#4C7048",
  danger: "#B3392F",
  dangerSoft: "#FBE9E6",
  backdrop: "rgba(58, 42, 34, 0.45)"
};

const darkColors = {
  background: "#211A17",
  surface: "#2E2521",
  surfaceMuted: "#3B302A",
  header: "#4A2F33",
  accent: "#D68089",
  accentSoft: "#3A2529",
  onAccentSoft: "#F4B9C0",
  primary: "#EBA0AA",
  onPrimary: "#33161B",
  text: "#F6EDE5",
  textMuted: "#C9B5A8",
  border: "#574840",
  notice: "#35304A",
  success: "#9FCB98",
  danger: "#F59A90",
  dangerSoft: "#452421",
  backdrop: "rgba(0, 0, 0, 0.6)"
};

/** `tints` are the backgrounds of avatars and album covers. */
export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tints: ["#F5DDDF", "#E5E0F3", "#E0EAD9", "#F1E6DC", "#DDE9F1"]
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  tints: ["#523338", "#3C3656", "#34432F", "#4B3C30", "#2E404C"]
};

/** A card is paper, so it has the same colors in both themes and in print. */
export const paperColors = {
  paper: lightColors.surface,
  blank: "#FAF5EC",
  ink: lightColors.text,
  inkMuted: lightColors.textMuted
};

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  script: "Caveat_700Bold"
};

export const textVariants = {
  title: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  // Caveat's last glyph overhangs its advance width, and the platforms clip it without padding.
  scriptLarge: { fontFamily: fonts.script, fontSize: 36, lineHeight: 44, paddingRight: 6 },
  script: { fontFamily: fonts.script, fontSize: 27, lineHeight: 34, paddingRight: 4 },
  scriptSmall: { fontFamily: fonts.script, fontSize: 19, lineHeight: 24, paddingRight: 3 }
};

/** The largest system text size that the app follows. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { field: 16, tile: 16, button: 18, panel: 24, sheet: 30, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 54,
  floatingButton: 64,
  /** Bottom padding that lets the end of a list scroll clear of the floating button. */
  floatingButtonClearance: 104,
  iconStroke: 1.9
};

/** Values of the `boxShadow` style property. */
export const shadows = {
  card: "0 2px 8px rgba(74, 56, 47, 0.14)",
  panel: "0 1px 6px rgba(74, 56, 47, 0.06)",
  floating: "0 6px 16px rgba(120, 40, 52, 0.3)"
};

/** Returns a styled-components interpolation of the current theme's color `name`. */
export function getColor(name) {
  return ({ theme }) => theme.colors[name];
}
