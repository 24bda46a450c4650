import { useState } from 'react'

import { Logo } from '../components/Logo'
import { StandaloneLayout } from '../components/StandaloneLayout'
import { CodeForm } from './components/CodeForm'
import { EmailForm } from './components/EmailForm'

export function SignInScreen() {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function handleCodeSent(recipient) {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  return (
    <StandaloneLayout>
      <Logo />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
      )}
    </StandaloneLayout>
  )
}
