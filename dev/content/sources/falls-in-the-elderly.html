<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Falls in the elderly</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <script src="../tensora-core-story/assets/charts.js"></script>
    <style>
      .slide {
        --muted: #ffffffd9;
        background: var(--dark);
        color: white;
      }
      .slide::before,
      h2 {
        color: white;
      }
      [data-pictogram] {
        --accent: white;
        --rule: #b57a22;
      }
      .card {
        color: var(--dark);
        font-size: 22px;
      }
    </style>
  </head>
  <body class="osteva">
    <section class="slide">
      <p class="eyebrow">Osteva bone health</p>
      <h2>Falls in the elderly</h2>
      <div class="row fill">
        <div class="column" style="justify-content: center; gap: 8px">
          <p class="figure" style="color: white; font-size: 104px">3 in 10</p>
          <p style="font-size: 30px">adults over 65 fall each year. Four checks lower the risk.</p>
        </div>
        <figure data-pictogram="3" style="gap: 14px 26px; padding-left: 40px"></figure>
      </div>
      <div class="row">
        <div class="card top-aligned">
          <b class="step-number">1</b>
          <h3>Balance</h3>
          <p>Time a three-metre walk.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">2</b>
          <h3>Medicines</h3>
          <p>Review every sedative.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">3</b>
          <h3>Sight</h3>
          <p>Test vision once a year.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">4</b>
          <h3>Bones</h3>
          <p>Scan after any fracture.</p>
        </div>
      </div>
    </section>
  </body>
</html>
