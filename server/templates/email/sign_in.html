<!doctype html>
{#- Many mail clients drop stylesheets and modern layout, so the light theme is inline and the layout is a table. #}
<html lang="{{ messages.language.as_str() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ messages.sign_in_title }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #101010 !important; }
        .card { background: #1c1c1c !important; color: #f5f5f5 !important; border-color: #f2896b !important; }
        .code { background: #2a2a2a !important; }
        .muted { color: #ababab !important; }
        .wordmark { color: #f2896b !important; }
        .button { background: #f2896b !important; color: #161616 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f7f7f7">
    <table role="main" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td class="card"
          style="padding: 24px; border-top: 6px solid #b5381f; border-radius: 6px 6px 22px 22px; background: #ffffff;
            color: #161616">
          <h1 style="margin: 0 0 8px; font: 600 28px/36px Literata, Georgia, serif">{{ messages.sign_in_title }}</h1>
          <p style="margin: 0 0 20px">{{ messages.sign_in_prompt }}</p>
          <a class="button" href="{{ email.link }}"
            style="display: block; padding: 13px 20px; border-radius: 24px; background: #b5381f; color: #ffffff;
              font-weight: 600; text-align: center; text-decoration: none">{{ messages.open_app }}</a>
          <p style="margin: 28px 0 12px">{{ messages.email_code_prompt }}</p>
          <p class="code"
            style="margin: 0; padding: 14px 0; border-radius: 12px; background: #ededed; text-align: center;
              font: 600 26px/34px ui-monospace, Menlo, Consolas, monospace; letter-spacing: 4px">{{ email.code }}</p>
          <p class="muted" style="margin: 20px 0 0; color: #636363; font-size: 13px; line-height: 19px">
            {{ messages.email_lifetime.format_count(*email.lifetime_minutes) }} {{ messages.email_warning }}
          </p>
        </td>
      </tr>
      <tr>
        <td class="muted" align="center" style="padding-top: 20px; color: #636363; font-size: 13px">
          <div class="wordmark" style="color: #b5381f; font: 600 20px/26px Literata, Georgia, serif">Vikha</div>
          {{ messages.tagline }}
        </td>
      </tr>
    </table>
  </body>
</html>
