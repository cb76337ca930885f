/** `erased` and `replaced` name nobody: a former address may have been a mistyped one, and so a stranger's. */
export const MAILS = {
  tr: {
    passwordChanged: (name: string, link: string) => ({
      subject: "Nefes şifren değişti",
      text:
        `Merhaba ${name},\n\nŞifren değiştirildi ve diğer cihazlarından çıkış yapıldı.\n\n` +
        `Bunu sen yapmadıysan şifreni hemen sıfırla:\n${link}`,
    }),
    deletionRequested: (name: string, day: string, link: string) => ({
      subject: "Nefes hesabın silinecek",
      text:
        `Merhaba ${name},\n\nHesabını silme isteğini aldık. Profilin gizlendi; verilerin ${day} tarihinde ` +
        `kalıcı olarak silinecek. Bir yönetici isteğini daha erken de işleyebilir.\n\nVazgeçtiysen ya da bunu sen istemediysen silinmeden önce giriş yap:\n${link}`,
    }),
    erased: () => ({
      subject: "Nefes hesabın silindi",
      text:
        "İsteğin üzerine Nefes hesabın ve verilerin silindi. Bu sana gönderdiğimiz son e-posta: artık adresini " +
        "de saklamıyoruz.\n\nRastgele, nefesin bol olsun.",
    }),
    replaced: (contact: string) => ({
      subject: "Nefes hesabının e-posta adresi değişti",
      text:
        "Nefes hesabın artık başka bir e-posta adresi kullanıyor. Uyarılar ve şifre sıfırlama kodları bu adrese " +
        `gelmeyecek.\n\nBunu sen yapmadıysan şifreni başkası biliyor demektir. Hemen bize ulaş:\n${contact}`,
    }),
  },
  en: {
    passwordChanged: (name: string, link: string) => ({
      subject: "Your Nefes password was changed",
      text:
        `Hello ${name},\n\nYour password was changed, and your other devices were signed out.\n\n` +
        `If this was not you, reset your password now:\n${link}`,
    }),
    deletionRequested: (name: string, day: string, link: string) => ({
      subject: "Your Nefes account will be deleted",
      text:
        `Hello ${name},\n\nWe have your request to delete your account. Your profile is hidden, and your data ` +
        `will be erased for good on ${day}, or sooner if an admin processes the request.\n\nIf you change your mind, or did not ask for this, sign in ` +
        `before then:\n${link}`,
    }),
    erased: () => ({
      subject: "Your Nefes account has been deleted",
      text:
        "As you asked, your Nefes account and its data have been erased. This is our last mail to you: we no " +
        "longer keep your address either.\n\nDive safely.",
    }),
    replaced: (contact: string) => ({
      subject: "Your Nefes account has a new e-mail address",
      text:
        "Your Nefes account now uses another e-mail address. Alerts and password reset codes no longer come " +
        `here.\n\nIf this was not you, someone else knows your password. Contact us now:\n${contact}`,
    }),
  },
};
