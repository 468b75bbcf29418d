import normal from '../../../../assets/fonts/IBMPlexSans-Regular.ttf';
import bold from '../../../../assets/fonts/IBMPlexSans-SemiBold.ttf';

// pdfmake fetches a font only from a full address.
const fullUrl = (url) => new URL(url, import.meta.url).href;

export const FONT_URLS = { normal: fullUrl(normal), bold: fullUrl(bold) };
