import { SymbolView, type AndroidSymbol, type SFSymbol } from "expo-symbols";
import { Platform, useWindowDimensions, View } from "react-native";

import { useTheme, type ColorToken } from "@/ui/theme";

/** The SF Symbol and the Material Symbol of each icon. */
const SYMBOLS = {
  add: ["plus", "add"],
  addCircle: ["plus.circle", "add_circle"],
  adjust: ["slider.horizontal.3", "tune"],
  arrowDown: ["arrow.down", "arrow_downward"],
  arrowLeft: ["arrow.left", "arrow_back"],
  arrowRight: ["arrow.right", "arrow_forward"],
  arrowUp: ["arrow.up", "arrow_upward"],
  back: ["chevron.left", "chevron_left"],
  barChart: ["chart.bar", "bar_chart"],
  calibrate: ["ruler", "square_foot"],
  camera: ["camera", "photo_camera"],
  check: ["checkmark", "check"],
  checkCircle: ["checkmark.circle", "check_circle"],
  chevronDown: ["chevron.down", "keyboard_arrow_down"],
  chevronRight: ["chevron.right", "chevron_right"],
  chevronUpDown: ["chevron.up.chevron.down", "unfold_more"],
  circle: ["circle", "radio_button_unchecked"],
  close: ["xmark", "close"],
  cloud: ["icloud", "cloud"],
  cloudDone: ["checkmark.icloud", "cloud_done"],
  cloudError: ["exclamationmark.icloud", "sync_problem"],
  cloudOff: ["icloud.slash", "cloud_off"],
  cloudUpload: ["icloud.and.arrow.up", "cloud_upload"],
  copy: ["doc.on.doc", "content_copy"],
  corners: ["perspective", "crop_free"],
  crop: ["crop", "crop"],
  delete: ["trash", "delete"],
  detect: ["dot.viewfinder", "center_focus_weak"],
  document: ["doc.text", "description"],
  duplicate: ["plus.square.on.square", "library_add"],
  edit: ["pencil", "edit"],
  erase: ["eraser", "ink_eraser"],
  error: ["exclamationmark.circle", "error"],
  fitToScreen: ["arrow.up.left.and.arrow.down.right", "fit_screen"],
  formula: ["function", "function"],
  hidden: ["eye.slash", "visibility_off"],
  image: ["photo", "image"],
  info: ["info.circle", "info"],
  lock: ["lock", "lock"],
  more: ["ellipsis", "more_horiz"],
  move: ["arrow.up.and.down.and.arrow.left.and.right", "open_with"],
  pieChart: ["chart.pie", "pie_chart"],
  play: ["play.circle", "play_circle"],
  redo: ["arrow.uturn.forward", "redo"],
  refresh: ["arrow.clockwise", "refresh"],
  remove: ["minus", "remove"],
  rotate: ["rotate.right", "rotate_right"],
  scatterChart: ["chart.dots.scatter", "scatter_plot"],
  search: ["magnifyingglass", "search"],
  select: ["checklist", "checklist"],
  settings: ["gearshape", "settings"],
  share: ["square.and.arrow.up", "ios_share"],
  snap: ["scope", "my_location"],
  sort: ["arrow.up.arrow.down", "swap_vert"],
  sparkles: ["sparkles", "auto_awesome"],
  table: ["tablecells", "table"],
  touch: ["hand.tap", "touch_app"],
  undo: ["arrow.uturn.backward", "undo"],
  visible: ["eye", "visibility"],
  warning: ["exclamationmark.triangle", "warning"],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

/** An SF Symbol fills its frame, whereas a Material Symbol has padding inside it. */
const SF_SYMBOL_SCALE = 0.85;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = SYMBOLS[name];
  const frameSize = Platform.OS === "ios" ? size * SF_SYMBOL_SCALE : size;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
    >
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        // A Material Symbol is text, which the system text size would enlarge beyond the frame.
        size={Platform.OS === "ios" ? frameSize : frameSize / fontScale}
        style={{ width: frameSize, height: frameSize }}
        tintColor={theme[color]}
      />
    </View>
  );
}
