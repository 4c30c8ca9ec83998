// Strings by language.
export default {
  en: {
    mail: {
      signIn: {
        subject: 'Your sign-in code for {{app}}',
        body: 'Your sign-in code is:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, you can ignore this message.',
      },
      invitation: {
        subject: 'You are invited to help run “{{group}}”',
        body: '{{inviter}} has invited you to be an admin of “{{group}}” in {{app}}. Admins can see and edit its members and attendance.\n\nTo accept, open this address and sign in as {{to}}:\n\n{{url}}\n\nIf you did not expect this, you can ignore this message.',
      },
    },
  },
  'zh-Hant': {
    mail: {
      signIn: {
        subject: '您的「{{app}}」登入驗證碼',
        body: '您的登入驗證碼是：\n\n{{code}}\n\n驗證碼在 {{minutes}} 分鐘內有效，只能使用一次。如果您沒有要求登入，請忽略這封郵件。',
      },
      invitation: {
        subject: '邀請您一起管理「{{group}}」',
        body: '{{inviter}} 邀請您在「{{app}}」擔任「{{group}}」的管理員。管理員可以查看及編輯成員與出席紀錄。\n\n若要接受邀請，請開啟以下網址，並以 {{to}} 登入：\n\n{{url}}\n\n如果您不清楚這項邀請，請忽略這封郵件。',
      },
    },
  },
  'zh-Hans': {
    mail: {
      signIn: {
        subject: '您的“{{app}}”登录验证码',
        body: '您的登录验证码是：\n\n{{code}}\n\n验证码在 {{minutes}} 分钟内有效，只能使用一次。如果您没有请求登录，请忽略这封邮件。',
      },
      invitation: {
        subject: '邀请您一起管理“{{group}}”',
        body: '{{inviter}} 邀请您在“{{app}}”中担任“{{group}}”的管理员。管理员可以查看和编辑成员及出勤记录。\n\n如需接受邀请，请打开以下网址，并使用 {{to}} 登录：\n\n{{url}}\n\n如果您不清楚这项邀请，请忽略这封邮件。',
      },
    },
  },
  ja: {
    mail: {
      signIn: {
        subject: '「{{app}}」のサインインコード',
        body: 'サインインコードは次のとおりです。\n\n{{code}}\n\nこのコードは{{minutes}}分間、1回だけ使えます。お心当たりがない場合は、このメールを無視してください。',
      },
      invitation: {
        subject: '「{{group}}」の管理者に招待されました',
        body: '{{inviter}} さんから、「{{app}}」のグループ「{{group}}」の管理者に招待されました。管理者はメンバーと出席記録を閲覧・編集できます。\n\n招待を受けるには、次のアドレスを開き、{{to}} でサインインしてください。\n\n{{url}}\n\nお心当たりがない場合は、このメールを無視してください。',
      },
    },
  },
  ko: {
    mail: {
      signIn: {
        subject: '{{app}} 로그인 코드',
        body: '로그인 코드는 다음과 같습니다.\n\n{{code}}\n\n이 코드는 {{minutes}}분 동안 한 번만 사용할 수 있습니다. 요청하지 않으셨다면 이 메일을 무시하셔도 됩니다.',
      },
      invitation: {
        subject: '‘{{group}}’ 그룹의 관리자로 초대되었습니다',
        body: '{{inviter}} 님이 {{app}}에서 ‘{{group}}’ 그룹의 관리자로 초대했습니다. 관리자는 멤버와 출석 기록을 보고 수정할 수 있습니다.\n\n초대를 수락하려면 아래 주소를 열고 {{to}} 주소로 로그인하세요.\n\n{{url}}\n\n모르는 초대라면 이 메일을 무시하셔도 됩니다.',
      },
    },
  },
};
