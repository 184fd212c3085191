<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The morning surge</title>
    <link rel="stylesheet" href="assets/theme.css" />
    <script src="assets/charts.js"></script>
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">The unmet need</p>
      <h2>6 in 10 patients lose control by morning</h2>
      <div class="row fill">
        <figure class="wide" data-pictogram="6" aria-label="6 of 10 patients"></figure>
        <div class="column">
          <div class="card">
            <p class="figure">+24</p>
            <p>mmHg systolic rise on waking</p>
          </div>
          <div class="card">
            <p class="figure">1.8×</p>
            <p>the cardiac risk before noon</p>
          </div>
        </div>
      </div>
      <p class="callout" data-callora-interest="Heart health">
        After a cardiac event, the figure rises to <b>7 in 10</b>.
      </p>
      <small>DAWN registry: ambulatory readings of 5,210 treated adults.</small>
    </section>
  </body>
</html>
