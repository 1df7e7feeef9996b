{% extends "pages/layout.html" %}

{% block title %}{{ translate("pages.support") }}{% endblock %}

{% block content %}
<p class="lead">Have a question, or is something not working? We are here to help.</p>

<div class="card">
  <p>Write to <strong>{{ support_email }}</strong> from the address you sign in with. We never ask for your sign-in code.</p>
  <a class="button" href="mailto:{{ support_email }}">Write to support</a>
</div>

<h2>The code has not arrived</h2>
<p>Check the address and your spam folder. You can ask for a new code after a minute. Only the newest code works, and it is valid for 10 minutes.</p>

<h2>How do I pay?</h2>
<p>Sprava takes no payments: you agree on payment with the other person. Read their reviews first, and be careful with anyone who asks for the full amount in advance.</p>

<h2>Someone is breaking the rules</h2>
<p>Choose Report on the profile, listing or message. You stop seeing it at once, and a moderator reviews it. The author is not told who reported it. You can also block the person, and undo that in Settings.</p>

<h2>My content was removed or my account suspended</h2>
<p>A moderator found that it broke the <a href="/legal/terms?language=en">terms of use</a>. If you think that is a mistake, write to us.</p>

<h2>I want to delete my account</h2>
<p>Choose Delete account in Settings, or <a href="/account-deletion?language=en">delete it here</a> without the app.</p>
{% endblock %}
