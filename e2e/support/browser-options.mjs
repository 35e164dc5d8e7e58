import { findChromium } from '../../dev/scripts/find-chromium.js';

// Without a GPU, Chromium's software compositor needs less CPU time than an emulated GPU.
export const BROWSER_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu'] };

export const CONTEXT_OPTIONS = { locale: 'en-GB', viewport: { width: 390, height: 844 } };
