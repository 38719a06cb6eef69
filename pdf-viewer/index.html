<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'SCRIPT_HASH' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document pages</title>
    <!-- STYLE -->
  </head>
  <body>
    <div id="container" role="main" tabindex="0"><div class="pdfViewer"></div></div>
    <div id="page-counter" aria-hidden="true"></div>
    <!-- SCRIPT -->
  </body>
</html>
