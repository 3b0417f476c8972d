* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px;
  background: var(--background);
  color: var(--on-surface-variant);
  font-family: system-ui, sans-serif;
  font-weight: 500;
  line-height: 1.4;
  text-align: center;
}

main {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 400px;
  padding: 32px 24px;
  border: 1px solid var(--outline-variant);
  border-radius: 24px;
  background: var(--surface);
}

.mascot {
  display: flex;
  justify-self: center;
  margin-bottom: 12px;
  padding: 24px;
  border-radius: 50%;
  background: var(--primary-container);
}

h1 {
  color: var(--on-surface);
  font-size: 1.75rem;
  line-height: 1.2;
  text-wrap: balance;
}

a {
  margin-top: 12px;
  padding: 15px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
}

a:active {
  opacity: 0.85;
}

small,
footer {
  font-size: 0.8125rem;
}

footer strong {
  display: block;
  color: var(--primary);
  font-size: 1.25rem;
}
