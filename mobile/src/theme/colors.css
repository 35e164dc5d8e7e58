/*
 * Each hue has a `solid` fill for icon squares, a `tint` behind rows and banners, a stronger `cell`
 * tint for the timetable, and the `text` colour that reads on both tints.
 */
@theme static {
  --color-white: #ffffff;
  --color-primary: #2563eb;
  --color-scrim: #020617;
  --color-logo-accent: #fcd34d;
  --color-change-dot: #d97706;
  --color-red-solid: #b91c1c;
  --color-amber-solid: #b45309;
  --color-sky-solid: #0369a1;
  --color-violet-solid: #7c3aed;
  --color-teal-solid: #0f766e;
  --color-slate-solid: #475569;
  --color-blue-solid: #2563eb;
  --color-green-solid: #15803d;
  --color-pink-solid: #be185d;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f8fafc;
      --color-surface: #ffffff;
      --color-border: #e2e8f0;
      --color-track: #cbd5e1;
      --color-foreground: #0f172a;
      --color-foreground-secondary: #475569;
      --color-foreground-muted: #64748b;
      --color-primary-text: #2563eb;
      --color-red-tint: #fef2f2;
      --color-red-text: #991b1b;
      --color-amber-tint: #fffbeb;
      --color-amber-cell: #f8e8cf;
      --color-amber-text: #92400e;
      --color-sky-tint: #f0f9ff;
      --color-sky-cell: #d3e9f5;
      --color-sky-text: #075985;
      --color-violet-tint: #f5f3ff;
      --color-violet-cell: #e6dcfc;
      --color-violet-text: #5b21b6;
      --color-teal-tint: #f0fdfa;
      --color-teal-cell: #d2eeea;
      --color-teal-text: #115e59;
      --color-slate-tint: #f1f5f9;
      --color-slate-cell: #dfe4eb;
      --color-slate-text: #1e293b;
      --color-blue-tint: #eff6ff;
      --color-blue-cell: #d7e4fd;
      --color-blue-text: #1e40af;
      --color-green-tint: #f0fdf4;
      --color-green-cell: #d6f0df;
      --color-green-text: #166534;
      --color-pink-tint: #fdf2f8;
      --color-pink-cell: #f7d9e7;
      --color-pink-text: #9d174d;
    }

    @variant dark {
      --color-background: #0b1220;
      --color-surface: #151e30;
      --color-border: #263247;
      --color-track: #3b4a63;
      --color-foreground: #f1f5f9;
      --color-foreground-secondary: #b6c2d4;
      --color-foreground-muted: #94a3b8;
      --color-primary-text: #7fb0ff;
      --color-red-tint: #3d1a20;
      --color-red-text: #fca5a5;
      --color-amber-tint: #3a2a14;
      --color-amber-cell: #4a3013;
      --color-amber-text: #fcd34d;
      --color-sky-tint: #10304a;
      --color-sky-cell: #0f3854;
      --color-sky-text: #7dd3fc;
      --color-violet-tint: #2a1f52;
      --color-violet-cell: #362266;
      --color-violet-text: #c4b5fd;
      --color-teal-tint: #10353a;
      --color-teal-cell: #103e40;
      --color-teal-text: #5eead4;
      --color-slate-tint: #243044;
      --color-slate-cell: #2a364a;
      --color-slate-text: #cbd5e1;
      --color-blue-tint: #172a54;
      --color-blue-cell: #1a3169;
      --color-blue-text: #93c5fd;
      --color-green-tint: #13341f;
      --color-green-cell: #143e24;
      --color-green-text: #86efac;
      --color-pink-tint: #3d1a33;
      --color-pink-cell: #4e1a3a;
      --color-pink-text: #f9a8d4;
    }
  }
}

/* Components compose these class names from a hue, so the scanner cannot find them. */
@source inline('bg-{red,amber,sky,violet,teal,slate,blue,green,pink}-{solid,tint,cell}');
@source inline('text-{red,amber,sky,violet,teal,slate,blue,green,pink}-text');
@source inline('border-{red,amber,sky,violet,teal,slate,blue,green,pink}-text/30');
