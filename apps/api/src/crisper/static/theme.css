:root {
  --background: #fbf7f0;
  --surface: #ffffff;
  --outline-variant: #e7dfd1;
  --on-surface: #22302a;
  --on-surface-variant: #5b675f;
  --primary: #1f6a4d;
  --on-primary: #ffffff;
  --primary-container: #e4f3ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131816;
    --surface: #1d2421;
    --outline-variant: #303a35;
    --on-surface: #eff2ed;
    --on-surface-variant: #a7b3ab;
    --primary: #7fd3ab;
    --on-primary: #0d2a1d;
    --primary-container: #1d382c;
  }
}
