import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../config/theme';

/** The largest scale of any `Text` below the provider. Bars that cannot wrap lower it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
