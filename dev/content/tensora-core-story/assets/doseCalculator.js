const form = document.querySelector('form')
const { systolic, systolicText, kidneyFunction, age, dose, reason, saveButton } = form.elements

function calculateDose() {
  if (kidneyFunction.value === 'reduced') {
    return { milligrams: 20, explanation: 'Start low in reduced kidney function.' }
  }
  if (age.value === 'elderly') {
    return { milligrams: 20, explanation: 'Start low from age 75.' }
  }
  return systolic.valueAsNumber >= 170
    ? { milligrams: 80, explanation: 'Full dose from 170 mmHg.' }
    : { milligrams: 40, explanation: 'The usual starting dose.' }
}

function showDose() {
  const { milligrams, explanation } = calculateDose()
  systolicText.value = `${systolic.value} mmHg`
  dose.value = `${milligrams} mg`
  reason.value = explanation
  saveButton.disabled = false
  saveButton.textContent = 'Note this dose'
}

function saveDose() {
  window.callora.saveAnswer('Starting dose discussed', dose.value)
  saveButton.disabled = true
  saveButton.textContent = 'Noted'
}

form.addEventListener('input', showDose)
saveButton.addEventListener('click', saveDose)
showDose()
