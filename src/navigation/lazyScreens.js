// These modules load mathjs, so they are required on first use and not before Home's first frame.

export const LAZY_SCREENS = {
  Module: () => require('@/screens/ModuleScreen').ModuleScreen,
  Tool: () => require('@/screens/ToolScreen').ToolScreen,
  Saved: () => require('@/screens/SavedScreen').SavedScreen,
  Settings: () => require('@/screens/SettingsScreen').SettingsScreen,
};

/** Loads the tools and has mathjs build its parser, which it otherwise does at the first parse. */
export function warmUpMath() {
  LAZY_SCREENS.Tool();
  require('@/math/mathjs').parseWithMathjs('0');
}
