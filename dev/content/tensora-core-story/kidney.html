<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kidney protection</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">Renal outcomes</p>
      <h2>Less albuminuria, slower kidney decline</h2>
      <div class="row fill">
        <div class="bars wide">
          <h3>eGFR 60 or above</h3>
          <p class="bar" style="--value: 78%">Tensora <b>−31%</b></p>
          <p class="bar comparator" style="--value: 42%">Standard care <b>−17%</b></p>
          <h3>eGFR 30 to 59</h3>
          <p class="bar" style="--value: 95%">Tensora <b>−38%</b></p>
          <p class="bar comparator" style="--value: 48%">Standard care <b>−19%</b></p>
        </div>
        <div class="column">
          <div class="card">
            <p class="figure">42%</p>
            <p>slower loss of eGFR over two years</p>
          </div>
          <div class="card">
            <p class="figure">1 in 19</p>
            <p>spared a renal event</p>
          </div>
        </div>
      </div>
      <p class="callout" data-callora-interest="Kidney health">
        Ask <span data-callora-field="rep.name">your representative</span> for the full renal outcomes study.
      </p>
      <small>Change in urine albumin-to-creatinine ratio at month 24. STEADY-Renal, 1,126 adults.</small>
    </section>
  </body>
</html>
