{{define "header" -}}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}} · Crownline</title>
<style>
  :root { color-scheme: light dark; --ground: #fff; --text: #0b1220; --muted: #48484a; --panel: #f1f3f7; --accent: #0047b3; }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #090d15; --text: #f4f6fa; --muted: #b6becc; --panel: #161c29; --accent: #8fbbff; }
  }
  body { max-width: 38rem; margin: 0 auto; padding: 2rem 1.5rem 3rem; background: var(--ground); color: var(--text); font: 1.0625rem/1.55 Inter, system-ui, sans-serif; }
  header { color: var(--accent); font-size: 0.8125rem; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
  h1 { margin: 0.4rem 0 1.25rem; font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em; }
  h2 { margin: 2rem 0 0.4rem; font-size: 1.1875rem; line-height: 1.3; }
  p, ul { margin: 0 0 0.75rem; }
  ul { padding-left: 1.2rem; }
  li { margin-bottom: 0.5rem; }
  a { color: var(--accent); }
  .summary { padding: 1rem 1.25rem; border-radius: 1rem; background: var(--panel); font-weight: 500; }
  footer { margin-top: 2.5rem; padding-top: 1rem; border-top: 1px solid var(--panel); color: var(--muted); font-size: 0.9375rem; }
  nav a { display: inline-block; margin-right: 1.25rem; padding: 0.7rem 0; }
</style>
</head>
<body>
<header>Crownline</header>
<main>
<h1>{{.}}</h1>
{{- end}}

{{define "footer" -}}
</main>
<footer>
  {{with .OperatorName}}<p>This service is run by {{.}}.</p>{{end}}
  {{with .OperatorEmail}}<p>Contact: <a href="mailto:{{.}}">{{.}}</a></p>{{end}}
  <nav><a href="disclaimer">Safety disclaimer</a><a href="terms">Terms and privacy</a></nav>
</footer>
</body>
</html>
{{- end}}
