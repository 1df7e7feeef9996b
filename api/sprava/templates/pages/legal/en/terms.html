{% extends "pages/layout.html" %}

{% block title %}{{ translate("pages.terms") }}{% endblock %}

{% block content %}
<p class="lead">Sprava is a marketplace for services, orders, events and equipment rental. By signing in, you accept these terms.</p>

<div class="card">
  <ul>
    <li>You deal with other people directly. Sprava takes no payments.</li>
    <li>Post only what is true, lawful and yours to post.</li>
    <li>Abuse and objectionable content are not tolerated.</li>
  </ul>
</div>

<h2>Your account</h2>
<p>You must be at least 18. You sign in with a code sent to your email address, so keep your mailbox secure and never share a code. You are responsible for what is done from your account.</p>

<h2>Deals between users</h2>
<p>An accepted offer, an accepted application or an approved booking is an agreement between two users. Sprava is not a party to it, and does not check anyone’s identity, qualifications or equipment.</p>
<p>Prices and deposits in the app are for information. You settle payment, taxes, damage and disputes with each other, outside the app.</p>

<h2>Your content</h2>
<p>What you post remains yours. You allow us to store it, resize it and show it to other users so that the service works. A review must describe your own experience.</p>

<h2>What is not allowed</h2>
<ul>
  <li>Illegal goods, services or events.</li>
  <li>Fraud, misleading listings, fake reviews or posing as someone else.</li>
  <li>Harassment, threats, hate speech, and sexual or violent content.</li>
  <li>Other people’s personal data, photos or work without their permission.</li>
  <li>Spam, automated data collection or interference with the service.</li>
</ul>

<h2>Reports and moderation</h2>
<p>You can block any user, and report any profile, listing, offer, application, message or review. A moderator reviews each report and may remove the content or suspend its author. If that happens to you, we tell you, and you can appeal by writing to us.</p>

<h2>Leaving Sprava</h2>
<p>You can delete your account at any time in Settings or <a href="/account-deletion?language=en">on this site</a>. Deleting it does not release you from what you owe other users, such as returning rented equipment.</p>

<h2>Liability</h2>
<p>Sprava is provided as it is and may sometimes be unavailable. As far as the law allows, we are not liable for what users do or post. Nothing here limits your rights as a consumer. The law of Ukraine governs these terms.</p>

<h2>Changes and contact</h2>
<p>The current terms are always on this page. Send questions to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
