<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Staying on treatment</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">In daily practice</p>
      <h2>Patients stay with one tablet a day</h2>
      <div class="row fill">
        <div class="card centered">
          <b class="ring" style="--value: 91%">91%</b>
          <h3>Doses taken</h3>
          <p>on schedule in the first six months</p>
        </div>
        <div class="card centered">
          <b class="ring" style="--value: 84%">84%</b>
          <h3>Still treated</h3>
          <p>one year after their first prescription</p>
        </div>
        <div class="card centered">
          <b class="ring" style="--value: 72%">72%</b>
          <h3>One medicine</h3>
          <p>was enough to stay at their target</p>
        </div>
      </div>
      <small>Pharmacy records of 3,406 patients who started Tensora.</small>
    </section>
  </body>
</html>
