# The test company, as `odoo shell` makes it. PASSWORD and BARCODES are set before this runs.
import json

company = env.company
company.write({'name': 'Test company', 'country_id': env.ref('base.fr').id})
env['account.chart.template'].try_loading('fr', company, install_demo=False)
company.partner_id.write({'tz': 'Europe/Paris', 'street': '2 rue du Test', 'zip': '75011', 'city': 'Paris',
                          'vat': 'FR11123456782'})
env.ref('uom.decimal_product_uom').digits = 3
features = ['stock.group_stock_multi_locations', 'stock.group_production_lot', 'uom.group_uom',
            'product.group_product_pricelist', 'product.group_product_variant']
env.ref('base.group_user').implied_ids = [(4, env.ref(name).id) for name in features]

shop = env['stock.warehouse'].search([], limit=1)
shop.write({'name': 'Shop', 'code': 'SHOP'})
env['stock.warehouse'].create({'name': 'Depot', 'code': 'DEPOT'})
floor = shop.lot_stock_id
floor.write({'name': 'FLOOR', 'barcode': False})
rack = env['stock.location'].create({'name': 'A-01', 'location_id': shop.view_location_id.id})

journal, methods = env['pos.config']._create_journal_and_payment_methods()
env['pos.config'].create({
    'name': 'Shop',
    'journal_id': journal.id,
    'payment_method_ids': methods,
    'picking_type_id': shop.pos_type_id.id,
})


def tax(rate, included):
    return env['account.tax'].with_context(active_test=False).search([
        ('type_tax_use', '=', 'sale'), ('amount', '=', rate), ('tax_exigibility', '=', 'on_invoice'),
    ], limit=1).ensure_one().copy({
        'active': True,
        'name': f"VAT {rate} {'included' if included else 'added'}",
        'price_include_override': 'tax_included' if included else 'tax_excluded',
    })


def product(key, name, price, sale_tax, unit='uom.product_uom_unit'):
    return env['product.product'].create({
        'name': name,
        'default_code': key.upper(),
        'barcode': BARCODES[key],
        'list_price': price,
        'taxes_id': sale_tax.ids,
        'uom_id': env.ref(unit).id,
        'is_storable': True,
        'available_in_pos': True,
    })


env.ref('uom.product_uom_kgm').active = True
coffee = product('coffee', 'Coffee 250 g', 3.98, tax(5.5, False))
soap = product('soap', 'Soap', 2.075, tax(20, False))
tax(20, True)
apples = product('apples', 'Apples', 2.99, tax(5.5, True), 'uom.product_uom_kgm')
for goods, place, quantity in [(coffee, floor, 12), (soap, floor, 20), (apples, floor, 8.5), (soap, rack, 40)]:
    env['stock.quant']._update_available_quantity(goods, place, quantity)

env['purchase.order'].create({
    'partner_id': env['res.partner'].create({'name': 'Test supplier'}).id,
    'partner_ref': 'BL-1001',
    'picking_type_id': shop.in_type_id.id,
    'order_line': [(0, 0, {'product_id': coffee.id, 'product_qty': 10, 'price_unit': 2})],
}).button_confirm()
env['sale.order'].create({
    'partner_id': env['res.partner'].create({'name': 'Test customer'}).id,
    'warehouse_id': shop.id,
    'order_line': [(0, 0, {'product_id': soap.id, 'product_uom_qty': 5})],
}).action_confirm()
route = {'location_id': rack.id, 'location_dest_id': floor.id}
env['stock.picking'].create({
    'picking_type_id': shop.int_type_id.id,
    'move_ids': [(0, 0, {'product_id': soap.id, 'product_uom_qty': 6, **route})],
    **route,
}).action_confirm()


def user(login, *groups):
    return env['res.users'].with_context(no_reset_password=True).create({
        'name': login,
        'login': login,
        'password': PASSWORD,
        'group_ids': [env.ref(name).id for name in ('base.group_user', *groups)],
    })


managing = ['point_of_sale.group_pos_manager', 'stock.group_stock_manager']
user('cashier', 'point_of_sale.group_pos_user').group_ids |= env['res.groups'].create({'name': 'POS store SHOP'})
user('manager', *managing)
accounts = {
    'pos': user('pos', *managing, 'account.group_account_invoice', 'product.group_product_manager',
                'purchase.group_purchase_user'),
    'admin': env.ref('base.user_admin'),
}
accounts['admin'].group_ids |= env.ref('account.group_account_user')
keys = {
    login: env['res.users.apikeys'].with_user(account).sudo()._generate(None, 'Tests', None)
    for login, account in accounts.items()
}
env.cr.commit()
print(json.dumps(keys))
