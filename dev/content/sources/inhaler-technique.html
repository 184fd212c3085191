<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Inhaler technique</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <style>
      .scene {
        --start: calc(var(--index) * 3s - 0.3s);
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        gap: 22px;
        padding: inherit;
        opacity: 0;
        animation: show-scene 3s var(--start);
      }
      .instruction {
        max-width: 430px;
        font-size: 34px;
      }
      .cap {
        animation: remove-cap 1.4s calc(var(--start) + 0.6s) both;
      }
      .exhalation {
        transform-origin: 50% 30%;
        animation: exhale 2.6s var(--start) both ease-in-out;
      }
      .airflow {
        animation: inhale 3s var(--start) linear;
      }
      .timer {
        animation: count-down 2.6s var(--start) both linear;
      }
      .progress {
        position: absolute;
        top: 0;
        left: 0;
        height: 10px;
        background: white;
        animation: show-progress 14.5s both linear;
      }
      @keyframes show-scene {
        10%,
        92% {
          opacity: 1;
        }
      }
      @keyframes remove-cap {
        to {
          transform: translateX(-100px);
        }
      }
      @keyframes exhale {
        to {
          transform: scale(0.78);
        }
      }
      @keyframes inhale {
        to {
          stroke-dashoffset: -360;
        }
      }
      @keyframes count-down {
        from {
          stroke-dashoffset: 1;
        }
      }
      @keyframes show-progress {
        from {
          width: 0;
        }
        to {
          width: 100%;
        }
      }
    </style>
  </head>
  <body class="pulmera">
    <section class="slide cover">
      <div class="scene" style="--index: 0">
        <h1>Pulmera</h1>
        <p class="subtitle">Inhaler technique in four steps</p>
        <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
          <g transform="translate(50)">
            <g id="inhaler">
              <path d="M150 70a30 30 0 0 1 30-30h70a30 30 0 0 1 30 30v250a50 50 0 0 1-50 50H90v-90h60z" />
              <rect x="185" y="95" width="60" height="44" rx="10" fill="var(--dark)" />
              <text x="215" y="127" font-size="28" font-weight="700" text-anchor="middle">30</text>
            </g>
            <rect x="60" y="270" width="76" height="110" rx="18" fill="var(--dark)" />
          </g>
        </svg>
      </div>
      <div class="scene" style="--index: 1">
        <p class="eyebrow">Step 1 of 4</p>
        <h2>Remove the cap</h2>
        <p class="instruction">Hold the inhaler upright and check the dose counter.</p>
        <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
          <use href="#inhaler" x="50" />
          <rect class="cap" x="110" y="270" width="76" height="110" rx="18" fill="var(--dark)" />
        </svg>
      </div>
      <div class="scene" style="--index: 2">
        <p class="eyebrow">Step 2 of 4</p>
        <h2>Breathe out fully</h2>
        <p class="instruction">Empty your lungs, away from the mouthpiece.</p>
        <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
          <g class="exhalation">
            <path
              d="M185 120c0-40-40-40-70-5C70 168 40 260 40 345c0 35 25 42 55 30l60-24c22-9 30-24 30-50zM255 120c0-40 40-40 70-5 45 53 75 145 75 230 0 35-25 42-55 30l-60-24c-22-9-30-24-30-50z"
            />
            <path
              d="M220 40v130l-80 60-40 70m40-70-34-8m34 8 6 66m74-126 80 60 40 70m-40-70 34-8m-34 8-6 66"
              fill="none"
              stroke="var(--dark)"
              stroke-width="16"
            />
          </g>
        </svg>
      </div>
      <div class="scene" style="--index: 3">
        <p class="eyebrow">Step 3 of 4</p>
        <h2>Breathe in deeply</h2>
        <p class="instruction">Seal your lips and take one long, steady breath.</p>
        <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
          <use href="#inhaler" x="120" />
          <path
            class="airflow"
            d="M185 300L10 250M185 325H0M185 350L10 392"
            stroke="white"
            stroke-width="12"
            stroke-dasharray="1 29"
          />
        </svg>
      </div>
      <div class="scene" style="--index: 4">
        <p class="eyebrow">Step 4 of 4</p>
        <h2>Hold your breath</h2>
        <p class="instruction">Count to ten, breathe out slowly, then rinse your mouth.</p>
        <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
          <g fill="none" stroke-width="30">
            <circle cx="230" cy="220" r="155" stroke="var(--dark)" />
            <circle
              class="timer"
              cx="230"
              cy="220"
              r="155"
              stroke="white"
              pathLength="1"
              stroke-dasharray="1"
              transform="rotate(-90 230 220)"
            />
          </g>
          <text x="230" y="256" font-size="104" font-weight="700" text-anchor="middle">10 s</text>
        </svg>
      </div>
      <div class="progress"></div>
    </section>
  </body>
</html>
