<?xml version="1.0" encoding="utf-8"?>
<!-- Metro and a development server speak plain HTTP, at any address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
