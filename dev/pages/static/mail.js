import { fillTemplate, watchJson } from './page.js'

function renderMessage(message) {
  const element = fillTemplate('message-template', {
    h3: message.subject,
    '.secondary': `To ${message.recipient} · ${new Date(message.receivedAt).toLocaleTimeString()}`,
    '.login-code': message.loginCode,
    pre: message.text.trim()
  })
  element.querySelector('.login-code').hidden = !message.loginCode
  return element
}

watchJson('/api/messages', (messages) => {
  document.getElementById('empty').hidden = messages.length > 0
  document.getElementById('messages').replaceChildren(...messages.map(renderMessage).reverse())
})
