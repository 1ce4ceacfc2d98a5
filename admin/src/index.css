@import 'tailwindcss';

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;

  --color-*: initial;
  --color-background: light-dark(#f8f9fa, #07131f);
  --color-surface: light-dark(#ffffff, #0f2031);
  --color-surface-raised: light-dark(#ffffff, #172c42);
  --color-surface-muted: light-dark(#edf2f7, #1b3148);
  --color-border: light-dark(#e2e8f0, #243b53);
  --color-border-strong: light-dark(#8190a3, #6a829c);
  --color-text: light-dark(#0f2238, #f1f6fb);
  --color-secondary: light-dark(#4a5b70, #b4c4d6);
  --color-tertiary: light-dark(#5c6c80, #93a7bd);
  --color-primary: light-dark(#0077b6, #5bbdf2);
  --color-on-primary: light-dark(#ffffff, #06192c);
  --color-primary-text: light-dark(#00669e, #7ccbf7);
  --color-primary-soft: light-dark(#e4f2fa, #11364f);
  --color-success: light-dark(#0f7446, #62d99e);
  --color-success-soft: light-dark(#e2f5eb, #10382c);
  --color-warning: light-dark(#8a5200, #f7c566);
  --color-warning-soft: light-dark(#fff2d6, #3b2f15);
  --color-danger: light-dark(#be2a2a, #ff9c94);
  --color-danger-soft: light-dark(#fdebea, #44212a);
  --color-navy: #0a2240;
  --color-navy-raised: #17395f;
  --color-on-navy: #ffffff;
  --color-on-navy-muted: #b9cce0;
  --color-accent: #44dbe9;
  --color-danger-on-navy: #ff9c94;
  --color-wave: #0077b624;
  --color-scrim: #06142699;

  --text-meta: 0.8125rem;
  --text-meta--line-height: 1.125rem;
  --shadow-card: 0 2px 10px #0a224014;
  --shadow-floating: 0 6px 16px #0a224040;
}

@layer base {
  html {
    @apply bg-background text-text antialiased scheme-light-dark;
  }

  body {
    @apply text-sm;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }

  button:enabled,
  select:enabled {
    @apply cursor-pointer;
  }
}
