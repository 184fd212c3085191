<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The STEADY-24 study</title>
    <link rel="stylesheet" href="assets/theme.css" />
    <script src="assets/charts.js"></script>
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">STEADY-24 study</p>
      <h2>One dose holds systolic pressure under 135&nbsp;mmHg, day and night</h2>
      <div class="row fill">
        <figure
          class="wide"
          data-line-chart
          data-ticks="110,120,130,140,150"
          data-labels="8 am,Noon,4 pm,8 pm,Midnight,4 am,8 am"
        >
          <data value="131,129,128,127,128,127,126,123,120,119,121,126,130">Tensora 40 mg</data>
          <data value="143,136,133,133,135,136,135,132,130,131,135,143,148">Standard care</data>
        </figure>
        <div class="column">
          <div class="card filled">
            <p class="figure">−18</p>
            <p>mmHg difference at hour 24</p>
          </div>
          <div class="card">
            <p class="figure">78%</p>
            <p>reached their target by week 12</p>
          </div>
        </div>
      </div>
      <small
        >Mean ambulatory systolic pressure (mmHg) at week 12. Randomised, double-blind, 1,842 adults.</small
      >
    </section>
  </body>
</html>
