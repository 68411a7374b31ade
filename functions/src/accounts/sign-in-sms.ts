import type { Language } from '@urjapath/domain/languages';
import { accountPolicy } from '@urjapath/domain/policy';
import { MINUTE } from '@urjapath/domain/time';
import type { SmsMessage } from '../adapters/sms-channel';

// Each text must match its DLT registration exactly, and fit one 70-character UCS-2 segment.
const signInTemplates: Record<Language, (code: string, minutes: string) => string> = {
  en: (code, minutes) => `${code} is your Urjapath code. Valid for ${minutes} min. Never share it.`,
  hi: (code, minutes) => `${code} आपका Urjapath कोड है। ${minutes} मिनट तक चलेगा। किसी को न बताएँ।`,
  ta: (code, minutes) => `${code} உங்கள் Urjapath குறியீடு. ${minutes} நிமிடம் செல்லும். பகிர வேண்டாம்.`,
  te: (code, minutes) => `${code} మీ Urjapath కోడ్. ${minutes} నిమిషాలు చెల్లుతుంది. ఎవరికీ చెప్పకండి.`,
  kn: (code, minutes) => `${code} ನಿಮ್ಮ Urjapath ಕೋಡ್. ${minutes} ನಿಮಿಷ ಮಾನ್ಯ. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.`,
  mr: (code, minutes) => `${code} हा तुमचा Urjapath कोड. ${minutes} मिनिटे चालेल. कोणालाही सांगू नका.`,
  bn: (code, minutes) => `${code} আপনার Urjapath কোড। ${minutes} মিনিট চলবে। কাউকে বলবেন না।`,
};

export function buildSignInSms(to: string, language: Language, code: string): SmsMessage {
  const minutes = String(accountPolicy.codeLifetime / MINUTE);
  const text = signInTemplates[language](code, minutes);
  return { to, template: 'sign_in_code', language, variables: { code, minutes }, text };
}
