:root {
  --fontFamily: system-ui, -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem / 1.5 var(--fontFamily);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}
