<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Dose calculator</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">Dose calculator</p>
      <h2>Find the starting dose for your patient</h2>
      <form class="row fill">
        <div class="column wide" style="justify-content: center; gap: 16px; padding-right: 16px">
          <h3 id="systolicLabel">Systolic pressure: <output name="systolicText"></output></h3>
          <input
            name="systolic"
            type="range"
            min="130"
            max="200"
            step="2"
            value="156"
            aria-labelledby="systolicLabel"
          />
          <h3 style="margin-top: 18px">Kidney function (eGFR)</h3>
          <div class="options">
            <label><input name="kidneyFunction" type="radio" value="normal" checked /> 45 or above</label>
            <label><input name="kidneyFunction" type="radio" value="reduced" /> Under 45</label>
          </div>
          <h3 style="margin-top: 26px">Age</h3>
          <div class="options">
            <label><input name="age" type="radio" value="adult" checked /> Under 75</label>
            <label><input name="age" type="radio" value="elderly" /> 75 or older</label>
          </div>
        </div>
        <div class="card filled centered">
          <p>Start with</p>
          <output name="dose" class="figure"></output>
          <p>once a day</p>
          <small style="height: 72px"><output name="reason"></output></small>
          <button name="saveButton" type="button"></button>
        </div>
      </form>
    </section>
    <script src="assets/doseCalculator.js"></script>
  </body>
</html>
