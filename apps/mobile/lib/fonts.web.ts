import { FONT_FILES } from './font-files';

export const fontsLoaded: Promise<unknown> = Promise.allSettled(
  Object.entries(FONT_FILES).map(async ([family, url]) =>
    document.fonts.add(await new FontFace(family, `url(${url})`).load()),
  ),
);
