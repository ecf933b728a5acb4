@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 500;
  font-display: swap;
  src: url("medium.ttf");
}
@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 700;
  font-display: swap;
  src: url("bold.ttf");
}
@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 800;
  font-display: swap;
  src: url("extra-bold.ttf");
}

:root {
  --primary: #7c3aed;
  --hero-end: #5b21b6;
  --on-primary: #ffffff;
  --background: #fbfaff;
  --surface: #ffffff;
  --outline: #eadcfb;
  --text: #1f1633;
  --text-secondary: #6b5f82;
  --link: #6d28d9;
  --link-container: #f3e8ff;
  --accent: #be185d;
  --accent-container: #fce7f3;
  --success: #15703a;
  --success-container: #e7f8ed;
  --warning: #9a4708;
  --warning-container: #fff3e0;
  --error: #b91c1c;
  --error-container: #feecec;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0f0d1a;
    --surface: #1a1726;
    --outline: #2d2640;
    --text: #eee9f7;
    --text-secondary: #a99fc0;
    --link: #c4b5fd;
    --link-container: #2a1f4a;
    --accent: #f9a8d4;
    --accent-container: #3d1830;
    --success: #4ade80;
    --success-container: #0f2e1b;
    --warning: #fbbf24;
    --warning-container: #35260a;
    --error: #fca5a5;
    --error-container: #3a1414;
  }
}

.tone-neutral {
  --tone: var(--link);
  --tone-container: var(--link-container);
}
.tone-accent {
  --tone: var(--accent);
  --tone-container: var(--accent-container);
}
.tone-success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.tone-warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.tone-error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
