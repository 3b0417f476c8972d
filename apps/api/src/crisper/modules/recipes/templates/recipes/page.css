:root {
  --outline: #7d8881;
  --red-container: #fde7e3;
  --orange-container: #ffebd2;
  --green-container: #eaf5da;
}

@media (prefers-color-scheme: dark) {
  :root {
    --outline: #7f8c85;
    --red-container: #41211d;
    --orange-container: #3d2a14;
    --green-container: #26341a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    500 1rem/1.375 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 24px;
  max-width: 640px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}

.course {
  padding: 16px 16px 4px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}

h1 {
  padding: 0 16px 16px;
  font-size: 1.75rem;
  line-height: 1.215;
  letter-spacing: -0.02em;
}

h2 {
  margin-bottom: 12px;
  font-size: 1.25rem;
}

footer,
.empty {
  text-align: center;
}

.empty {
  margin-top: 20vh;
}

.caption {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

.card {
  overflow: hidden;
  border: 1px solid var(--outline-variant);
  border-radius: 24px;
  background: var(--surface);
  list-style: none;
}

.card li + li {
  border-top: 1px solid var(--outline-variant);
}

.cover {
  display: block;
  width: 100%;
  background: var(--orange-container);
}

.cover:is(.breakfasts, .soups, .sides) {
  background: var(--green-container);
}

.cover:is(.salads, .puddings) {
  background: var(--red-container);
}

.cutlery {
  fill: none;
  stroke: var(--outline);
  stroke-width: 4.5;
  stroke-linecap: round;
}

.spoon {
  fill: var(--outline);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  padding: 0 16px 16px;
  font-weight: 600;
}

.ingredients label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 12px 16px;
  cursor: pointer;
}

.ingredients input {
  display: grid;
  flex: none;
  place-content: center;
  width: 24px;
  height: 24px;
  border: 2px solid var(--outline);
  border-radius: 50%;
  appearance: none;
}

.ingredients input:checked {
  border-color: var(--primary);
  background: var(--primary);
}

.ingredients input:checked::after {
  content: '';
  width: 10px;
  height: 5px;
  border: solid var(--on-primary);
  border-width: 0 0 2px 2px;
  transform: translateY(-1px) rotate(-45deg);
}

.ingredients input:checked + span {
  color: var(--on-surface-variant);
  text-decoration: line-through;
}

.steps {
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding: 16px;
  line-height: 1.5;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: 0 0 1.75rem;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}

.tip {
  display: grid;
  grid-template-columns: 64px 1fr;
  align-items: center;
  gap: 8px;
  padding: 16px 16px 16px 8px;
  border-radius: 24px;
  background: var(--primary-container);
}

.tip h2 {
  margin: 0;
  font-size: 1rem;
}

.tip p {
  color: var(--primary);
}
