/** Open-licence fonts by file name. docs/automatic-calibration.md lists their Debian packages. */

export const TRAINING_FONT_FILES = [
  ...["DejaVuSans.ttf", "DejaVuSans-Bold.ttf", "DejaVuSansCondensed.ttf", "DejaVuSansMono.ttf"],
  ...["DejaVuSerif.ttf", "DejaVuSerifCondensed.ttf", "DejaVuSerif-Bold.ttf"],
  ...["LiberationSans-Regular.ttf", "LiberationSans-Bold.ttf", "LiberationSans-Italic.ttf"],
  ...["LiberationSerif-Regular.ttf", "LiberationSerif-Bold.ttf", "LiberationSerif-Italic.ttf"],
  ...["LiberationMono-Regular.ttf", "NimbusMonoPS-Regular.otf", "NotoSansMono-Regular.ttf"],
  ...["NimbusSans-Regular.otf", "NimbusSans-Bold.otf", "NimbusSansNarrow-Regular.otf"],
  ...["NimbusRoman-Regular.otf", "C059-Roman.otf", "P052-Roman.otf", "URWBookman-Light.otf"],
  ...["URWGothic-Book.otf", "cmunrm.ttf", "cmunbx.ttf", "cmunss.ttf", "cmunbmr.ttf", "cmuntt.ttf"],
  ...["Carlito-Regular.ttf", "Carlito-Bold.ttf", "Caladea-Regular.ttf", "tahoma.ttf"],
  ...["OpenSans-Regular.ttf", "OpenSans-Light.ttf", "OpenSans-Semibold.ttf"],
  ...["Roboto-Regular.ttf", "Roboto-Light.ttf", "Roboto-Medium.ttf", "RobotoSlab-Regular.otf"],
  ...["Lato-Regular.ttf", "Lato-Bold.ttf", "Cantarell-Regular.otf", "Manrope-Regular.ttf"],
  ...["STIXGeneral-Regular.otf", "LinLibertine_R.otf", "LinBiolinum_R.otf", "FreeSans.ttf"],
  ...["GilliusADF-Regular.otf", "routed-gothic.ttf", "Go-Regular.ttf", "Inconsolata.otf"],
  ...["Karla-Regular.otf", "B612-Regular.otf", "OldStandard-Regular.ttf"],
];

/** Families that training never sees. The tests draw with Inter for the same reason. */
export const HELD_OUT_FONT_FILES = [
  ...["Inter-Regular.otf", "Inter-SemiBold.otf", "ClearSans-Regular.ttf", "Oxygen-Sans.ttf"],
  ...["PTS55F.ttf", "PTF55F.ttf", "CharisSIL-Regular.ttf", "Cabin-Regular.otf"],
];
