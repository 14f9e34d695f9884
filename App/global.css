@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';

  /* In pixels, so that large text in a browser grows the text alone, as it does on a phone. */
  --spacing: 4px;
  --radius: 8px;
}

/* HeroUI's theme, changed where it misses a contrast of 4.5. An ink is a colour fit for text. */
@layer theme {
  :root {
    @variant light {
      --muted: #5f5f69;
      --accent: #0768d9;
      --danger: #d11f2a;
      --accent-ink: #065cc2;
      --danger-ink: #b81520;
      --warning-ink: #854d00;
      --success-ink: #0a6e36;
      --field-line: #8b8b94;
      --surface-shadow: 0 0 0 1px rgba(0, 0, 0, 0.04);
    }

    @variant dark {
      --muted: #a6a6b0;
      --accent: #0a6fe3;
      --danger: #d42a33;
      --accent-ink: #5aabff;
      --danger-ink: #ff8080;
      --warning-ink: #f7b750;
      --success-ink: #3ed47e;
      --field-line: #6e6e78;
      --surface-shadow: 0 0 0 1px rgba(255, 255, 255, 0.04);
    }
  }
}

@theme inline static {
  --color-accent-ink: var(--accent-ink);
  --color-danger-ink: var(--danger-ink);
  --color-warning-ink: var(--warning-ink);
  --color-success-ink: var(--success-ink);
  --color-field-line: var(--field-line);
}
