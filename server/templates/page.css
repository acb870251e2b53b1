:root {
  --background: #f7f7f7;
  --surface: #ffffff;
  --track: #ededed;
  --text: #161616;
  --muted: #636363;
  --accent: #b5381f;
  --on-accent: #ffffff;
  --visited: #1e7150;
  --sky-top: #e5bfae;
  --sky-bottom: #f8e6ce;
  --sun: #fff7df;
  --far-hills: #cfada0;
  --near-hills: #ad7563;
  --ground: #6f4234;
  --wall: #faf0ea;
  --roof: #bd6249;
  --outline: #4d2a20;
  --opening: #4d2a20;
  --serif: Literata, ui-serif, 'Noto Serif', Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101010;
    --surface: #1c1c1c;
    --track: #383838;
    --text: #f5f5f5;
    --muted: #ababab;
    --accent: #f2896b;
    --on-accent: #161616;
    --visited: #62c79b;
    --sky-top: #231f33;
    --sky-bottom: #7a4a44;
    --sun: #f1e3c4;
    --far-hills: #4d3440;
    --near-hills: #3c2830;
    --ground: #2b1c1e;
    --wall: #cdb5a9;
    --roof: #a8553f;
    --outline: #21130f;
    --opening: #f0c066;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: clamp(12px, 4vw, 56px) 12px 16px;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
.wordmark {
  font: 600 1.25rem/1.3 var(--serif);
}

h1 {
  font-size: clamp(1.5rem, 7.5vw, 1.875rem);
  text-wrap: balance;
}

a,
.wordmark,
.owner {
  color: var(--accent);
}

a:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

a:active {
  opacity: 0.7;
}

.card {
  max-width: 26.25rem;
  margin: 0 auto;
  overflow: hidden;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 28px rgb(0 0 0 / 12%);
}

.card-body {
  padding: 22px clamp(16px, 6vw, 24px);
}

.owner {
  margin-bottom: 2px;
  overflow: hidden;
  font-weight: 600;
}

.muted {
  margin-top: 4px;
  color: var(--muted);
}

.collections {
  padding: 4px 0 0;
  list-style: none;
}

.collections li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px 12px;
  align-items: end;
  margin-top: 16px;
}

.collection-title {
  font-weight: 600;
}

.collection-title small {
  padding: 2px 5px;
  border-radius: 7px;
  background: var(--track);
  color: var(--muted);
  font-size: 0.6875rem;
}

.count {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.complete {
  --accent: var(--visited);
  --muted: var(--visited);
}

progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 6px;
  border: 0;
  border-radius: 3px;
  background: var(--track);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--accent);
}

.icon {
  width: 1.05em;
  margin-right: 0.4em;
  vertical-align: -0.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  margin: 20px 0 16px;
  padding: 8px 20px;
  border-radius: 24px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}

.brand,
.footnote,
footer a {
  color: var(--muted);
  font-size: 0.8125rem;
}

.brand {
  display: grid;
  margin-top: 28px;
}

.footnote {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 8px;
}

footer a {
  padding: 13px 8px;
}

.document {
  max-width: 40rem;
  margin: 0 auto;
  padding: 12px 4px 24px;
  font: 1.0625rem/1.6 var(--serif);
}

.document h2 {
  margin-top: 28px;
}

.document :is(h1, p, li) {
  margin-top: 10px;
}

.document :is(ul, ol) {
  padding-left: 1.3em;
}

svg {
  stroke-linecap: round;
  stroke-linejoin: round;
}

.landscape {
  display: block;
  width: 100%;
}
